import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Labelled } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius } from '@/constants/theme';
import { tappableScores } from '@/domain/entry/gameRows';
import type { Rules } from '@/domain/records';
import { useTheme } from '@/hooks/useTheme';

interface ScorePadProps {
  rules: Rules;
  title: string;
  chosen: string;
  onChoose: (score: string) => void;
}

/** Every losing score as one tap. Those that mean deuce are tinted. */
export function ScorePad({ rules, title, chosen, onChoose }: ScorePadProps) {
  const theme = useTheme();
  const { accent } = theme.hues;
  const wide = useWindowDimensions().width >= 520;
  return (
    <Labelled label={title}>
      <View role="group" aria-label={title} style={styles.pad}>
        {tappableScores(rules).map((score) => {
          const isChosen = String(score) === chosen;
          const backgroundColor = isChosen ? accent.solid : score >= rules.target - 1 ? accent.tint : theme.inset;
          return (
            <Touchable
              key={score}
              testID={`score-chip-${score}`}
              onPress={() => onChoose(String(score))}
              style={[styles.key, wide && styles.tenAcross, { backgroundColor, borderColor: theme.card }]}
            >
              <Text variant="strong" centred color={isChosen ? accent.onSolid : theme.text}>
                {score}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  // Six keys of 44 points need all of a 320-point screen's card, and a little of its padding.
  pad: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -6 },
  key: { width: '16.66%', borderWidth: 2, borderRadius: radius.input },
  tenAcross: { width: '10%' },
});
