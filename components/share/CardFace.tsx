import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { strings } from '@/constants/strings';
import { radius, space } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { useAllowed } from '@/store/proStore';

export interface CardContent {
  kicker: string;
  headline: string;
  /** A name or label beside its figures. */
  lines: readonly (readonly [label: string, figures: readonly string[]])[];
  footnote?: string;
}

function CardText(props: Parameters<typeof Text>[0] & { children: ReactNode }) {
  return <Text color={useTheme().poster.text} allowFontScaling={false} {...props} />;
}

/** What is saved as the image, the watermark included. */
export function CardFace({ kicker, headline, lines, footnote, ref }: CardContent & { ref: Ref<View> }) {
  const { from, to, veil } = useTheme().poster;
  const clean = useAllowed('cleanShareCards');
  return (
    <View ref={ref} collapsable={false} testID="share-card" style={[styles.frame, { backgroundColor: to }]}>
      <LinearGradient colors={[from, to]} style={styles.face}>
        <View>
          <CardText variant="label">{kicker}</CardText>
          <CardText variant="figure" style={styles.headline}>
            {headline}
          </CardText>
        </View>
        <View style={styles.lines}>
          {lines.map(([label, figures], index) => (
            <Row key={index} style={[styles.line, { backgroundColor: veil }]}>
              <CardText variant="strong" fill>
                {label}
              </CardText>
              {figures.map((figure, place) => (
                <CardText key={place} variant="display" style={styles.figure}>
                  {figure}
                </CardText>
              ))}
            </Row>
          ))}
          {footnote ? <CardText variant="small">{footnote}</CardText> : null}
        </View>
        <View style={styles.foot}>
          {!clean && (
            <View testID="watermark" style={[styles.pill, { backgroundColor: from }]}>
              <CardText variant="tag">{strings.share.watermark}</CardText>
            </View>
          )}
        </View>
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', maxWidth: 400, alignSelf: 'center' },
  face: { minHeight: 360, padding: space.xl, gap: space.lg, justifyContent: 'space-between' },
  headline: { fontSize: 40 },
  lines: { gap: space.sm },
  line: { minHeight: 56, padding: space.md, borderRadius: radius.card },
  figure: { minWidth: 32, flexShrink: 0, textAlign: 'right' },
  foot: { minHeight: 28, alignItems: 'center' },
  pill: { height: 28, justifyContent: 'center', paddingHorizontal: space.md, borderRadius: 14 },
});
