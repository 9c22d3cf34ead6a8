import { StyleSheet, View } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';

import { strings } from '@/constants/strings';
import { courtColours, fontFamily, radius } from '@/constants/theme';
import { COURT, serviceBox } from '@/domain/live/court';
import { playerIn, sideOf, type Positions, type Seat, type Serve, type ServiceCourt } from '@/domain/live/serve';
import { otherSide, SIDES, type Side } from '@/domain/records';
import { clipped } from '@/utils/text';

const { length, width, shortService, longServiceInset, singlesInset } = COURT;
const MARGIN = 30;
const NET = length / 2;
const [PLATE_WIDTH, PLATE_HEIGHT] = [400, 124];

const across = (x: number) => `M${x} 0v${width}`;
const along = (y: number, from = 0, distance: number = length) => `M${from} ${y}h${distance}`;
const LINES = [
  `M0 0h${length}v${width}H0z`,
  ...[longServiceInset, NET - shortService, NET + shortService, length - longServiceInset].map(across),
  ...[singlesInset, width - singlesInset].map((y) => along(y)),
  ...[0, NET + shortService].map((from) => along(width / 2, from, NET - shortService)),
].join('');

type Point = { x: number; y: number };

/** A name's plate is a thick line with round ends. */
const plate = ({ x, y }: Point) => `M${x - (PLATE_WIDTH - PLATE_HEIGHT) / 2} ${y}h${PLATE_WIDTH - PLATE_HEIGHT}`;

function arrow(from: Point, to: Point): string {
  const inset = Math.sign(to.x - from.x) * (PLATE_WIDTH / 2 + 20);
  const [tail, tip] = [
    { x: from.x + inset, y: from.y + (to.y - from.y) * 0.1 },
    { x: to.x - inset, y: to.y - (to.y - from.y) * 0.1 },
  ];
  const heading = Math.atan2(tip.y - tail.y, tip.x - tail.x);
  const barb = (turn: number) => `${tip.x - 70 * Math.cos(heading + turn)} ${tip.y - 70 * Math.sin(heading + turn)}`;
  return `M${tail.x} ${tail.y}L${tip.x} ${tip.y}M${barb(0.5)}L${tip.x} ${tip.y}L${barb(-0.5)}`;
}

interface CourtProps {
  serve: Serve;
  positions: Positions;
  usOnLeft: boolean;
  doubles: boolean;
  nameOf: (seat: Seat) => string;
}

/** Where everyone stands and where the serve goes, in true proportion, as seen from the side of the court. */
export function Court({ serve, positions, usOnLeft, doubles, nameOf }: CourtProps) {
  const boxOf = (side: Side, court: ServiceCourt) => serviceBox((side === 'us') === usOnLeft, court, doubles);
  function spotOf(side: Side, court: ServiceCourt): Point {
    const box = boxOf(side, court);
    return { x: (side === 'us') === usOnLeft ? 245 : length - 245, y: box.y + box.height / 2 };
  }
  const serving = sideOf(serve.server);
  const courts: readonly ServiceCourt[] = doubles ? ['right', 'left'] : [serve.court];
  const players = SIDES.flatMap((side) =>
    courts.map((court) => ({ seat: playerIn(positions, side, court, doubles), ...spotOf(side, court) })),
  );
  const inPlay = SIDES.map((side) => boxOf(side, serve.court)).map(
    (box) => `M${box.x} ${box.y}h${box.width}v${box.height}h${-box.width}z`,
  );
  const from = spotOf(serving, serve.court);
  const rounded = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

  return (
    <View
      accessible
      role="img"
      aria-label={strings.live.court}
      testID="court"
      style={[styles.court, { backgroundColor: courtColours.surface }]}
    >
      <Svg width="100%" height="100%" viewBox={`${-MARGIN} ${-MARGIN} ${length + 2 * MARGIN} ${width + 2 * MARGIN}`}>
        <Path d={inPlay.join('')} fill={courtColours.inPlay} />
        <Path d={LINES} fill="none" stroke={courtColours.line} strokeWidth={5} />
        <Path d={`M${NET} -18v${width + 36}`} stroke={courtColours.line} strokeWidth={10} strokeDasharray="22 10" />
        <Path {...rounded} d={players.map(plate).join('')} stroke={courtColours.line} strokeWidth={PLATE_HEIGHT} />
        <Path {...rounded} d={plate(from)} stroke={courtColours.shuttle} strokeWidth={PLATE_HEIGHT + 8} />
        <Path
          {...rounded}
          d={arrow(from, spotOf(otherSide(serving), serve.court))}
          stroke={courtColours.shuttle}
          strokeWidth={16}
        />
        {players.map(({ seat, x, y }) => (
          <SvgText
            key={seat}
            testID={`court-${seat}`}
            x={x}
            y={y + 22}
            fontFamily={fontFamily}
            fontSize={62}
            fontWeight="700"
            textAnchor="middle"
            fill={courtColours.onShuttle}
          >
            {clipped(nameOf(seat), 10)}
          </SvgText>
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  court: {
    width: '100%',
    maxWidth: 440,
    aspectRatio: (length + 2 * MARGIN) / (width + 2 * MARGIN),
    alignSelf: 'center',
    borderRadius: radius.card,
  },
});
