import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';

import { strings } from '@/constants/strings';
import { fontFamily } from '@/constants/theme';
import type { MonthFigures } from '@/domain/stats/months';
import { winRate } from '@/domain/stats/tally';
import { useTheme } from '@/hooks/useTheme';
import { monthLabel, shortMonthLabel } from '@/utils/dateLabels';

const [WIDTH, HEIGHT, TOP, BASE] = [312, 140, 20, 118];
const COLUMN = WIDTH / 12;
const xOf = (index: number) => (index + 0.5) * COLUMN;
const yOf = (fraction: number) => BASE - fraction * (BASE - TOP);

interface ChartProps {
  months: readonly MonthFigures[];
}

interface FrameProps extends ChartProps {
  /** Each month's height from 0 to 1 and its label, or null where it has no figure. */
  points: readonly ({ fraction: number; label: string } | null)[];
  spoken: (month: MonthFigures) => string;
  children: ReactNode;
}

function Frame({ months, points, spoken, children }: FrameProps) {
  const theme = useTheme();
  const text = { fontFamily, textAnchor: 'middle' } as const;
  const label = months.map((month) => `${monthLabel(month.month)}: ${spoken(month)}`).join('. ');
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Path
          d={[0, 0.5, 1].map((level) => `M0 ${yOf(level)}h${WIDTH}`).join('')}
          stroke={theme.border}
          strokeDasharray="3 3"
        />
        {children}
        {months.map(({ month }, index) => (
          <SvgText key={month} {...text} x={xOf(index)} y={HEIGHT - 5} fontSize={10.5} fill={theme.secondary}>
            {shortMonthLabel(month)}
          </SvgText>
        ))}
        {points.map(
          (point, index) =>
            point && (
              <SvgText
                key={index}
                {...text}
                x={xOf(index)}
                y={yOf(point.fraction) - 7}
                fontSize={10}
                fontWeight="600"
                fill={theme.text}
              >
                {point.label}
              </SvgText>
            ),
        )}
      </Svg>
    </View>
  );
}

export function MatchesChart({ months }: ChartProps) {
  const { accent } = useTheme().hues;
  const most = Math.max(...months.map((month) => month.matches));
  const points = months.map(({ matches }) => (matches ? { fraction: matches / most, label: String(matches) } : null));
  const bars = points.map((point, index) =>
    point ? `M${xOf(index) - 7} ${BASE}V${yOf(point.fraction)}q0 -2 2 -2h10q2 0 2 2V${BASE}z` : '',
  );
  return (
    <Frame months={months} points={points} spoken={(month) => strings.matches(month.matches)}>
      <Path d={bars.join('')} fill={accent.solid} />
    </Frame>
  );
}

/** A month without a result is a gap in the line, not 0%. */
export function WinRateChart({ months }: ChartProps) {
  const { accent } = useTheme().hues;
  const points = months
    .map(winRate)
    .map((rate) => (rate === null ? null : { fraction: rate, label: strings.percent(rate) }));
  const places = points.map((point, index) => point && `${xOf(index)} ${yOf(point.fraction)}`);
  const line = places.map((place, index) => (place ? `${places[index - 1] ? 'L' : 'M'}${place}` : '')).join('');
  const dots = places.map((place) => (place ? `M${place}h0.01` : '')).join('');
  const spoken = (month: MonthFigures) =>
    winRate(month) === null
      ? strings.stats.noRate
      : `${strings.percent(winRate(month))}, ${strings.spokenTally(month)}`;
  return (
    <Frame months={months} points={points} spoken={spoken}>
      <Path d={line} fill="none" stroke={accent.solid} strokeWidth={2} strokeLinejoin="round" />
      <Path d={dots} stroke={accent.solid} strokeWidth={7} strokeLinecap="round" />
    </Frame>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', maxWidth: 480, aspectRatio: WIDTH / HEIGHT, alignSelf: 'center' },
});
