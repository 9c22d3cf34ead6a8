import { useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/Stack';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { strings } from '@/constants/strings';
import { hueOf, radius, space } from '@/constants/theme';
import { lastRallyWinner, serveOf, stakeFor } from '@/domain/live/board';
import { seatsOf, sideOf } from '@/domain/live/serve';
import type { LiveSession } from '@/domain/live/session';
import { pointsOf, type Side } from '@/domain/records';
import { gamesWon } from '@/domain/rules';
import { useMotion } from '@/hooks/useMotion';
import type { SeatNames } from '@/hooks/useSeatNames';
import { useTapOnly } from '@/hooks/useTapOnly';
import { useTheme } from '@/hooks/useTheme';
import { range } from '@/utils/collections';

const say = strings.live;

function Points({ points, side }: { points: number; side: Side }) {
  const [fontSize, setFontSize] = useState(96);
  const scale = useMotion(points, { milliseconds: 180 }).interpolate({ inputRange: [0, 1], outputRange: [1.15, 1] });
  return (
    <View
      style={styles.stage}
      onLayout={({ nativeEvent: { layout } }) =>
        setFontSize(Math.floor(Math.max(24, Math.min(layout.width / 1.48, layout.height / 1.1))))
      }
    >
      <Animated.View style={[styles.figure, { transform: [{ scale }] }]}>
        <Text
          variant="heavy"
          tone={hueOf.side[side]}
          allowFontScaling={false}
          testID={`score-${side}`}
          style={{ fontSize }}
        >
          {points}
        </Text>
      </Animated.View>
    </View>
  );
}

interface HalfProps {
  end: 'left' | 'right';
  session: LiveSession;
  names: SeatNames;
  /** There is height for one line of names and one of tags only. */
  low: boolean;
  onPoint: (side: Side) => void;
}

/** One end of the court. Its team, name and colour change when ends do. */
export function Half({ end, session: { format, board }, names, low, onPoint }: HalfProps) {
  const side: Side = (end === 'left') === board.usOnLeft ? 'us' : 'them';
  const hue = hueOf.side[side];
  const { tint, solid } = useTheme().hues[hue];
  const { watch, onPress } = useTapOnly(() => onPoint(side));

  const points = pointsOf(board.game, side);
  const serve = serveOf(format, board);
  const serving = sideOf(serve.server) === side && board.prompt?.kind !== 'matchOver';
  const stake = stakeFor(format, board, side);
  const won = gamesWon(format, [...board.earlierGames, board.game], side);
  const spoken = [
    say.pointTo(names.team(side), points),
    format.gamesToWin > 1 && say.gamesWon(won),
    stake && say.stake[stake],
  ];

  return (
    <View {...watch} style={styles.frame}>
      <Touchable
        wide
        aria-label={spoken.filter(Boolean).join('. ')}
        testID={`half-${end}`}
        onPress={onPress}
        style={[styles.half, { backgroundColor: tint, borderColor: serving ? solid : tint }]}
      >
        {(low ? [names.team(side)] : seatsOf(side, format.doubles).map(names.seat)).map((name, index) => (
          <Text key={index} variant="title" numberOfLines={1} maxFontSizeMultiplier={1.2} centred style={styles.name}>
            {name}
          </Text>
        ))}
        {format.gamesToWin > 1 && (
          <Row gap="xs" style={styles.games}>
            {range(format.gamesToWin).map((game) => (
              <View key={game} style={[styles.pip, { borderColor: solid }, game < won && { backgroundColor: solid }]} />
            ))}
          </Row>
        )}
        <Points points={points} side={side} />
        <Row gap="xs" wrap style={[styles.tags, !low && styles.twoLines]}>
          {stake && <Tag solid hue="red" label={say.stake[stake]} />}
          {serving && <Tag solid hue={hue} icon="shuttle" label={say.serving[serve.court]} />}
          {!stake && lastRallyWinner(board) === side && <Tag hue={hue} label={say.lastPoint} />}
        </Row>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, minWidth: 0 },
  half: { flex: 1, paddingVertical: space.sm, borderWidth: 3, borderRadius: radius.sheet, overflow: 'hidden' },
  name: { flexShrink: 0, paddingHorizontal: space.sm },
  games: { justifyContent: 'center', marginTop: 6 },
  pip: { width: 22, height: 10, borderWidth: 2, borderRadius: radius.pill },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  figure: { position: 'absolute' },
  tags: { minHeight: 24, justifyContent: 'center', alignContent: 'flex-start' },
  twoLines: { minHeight: 48, flexDirection: 'column', flexWrap: 'nowrap', justifyContent: 'flex-start' },
});
