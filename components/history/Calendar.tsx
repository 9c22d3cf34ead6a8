import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { strings } from '@/constants/strings';
import { hueOf, radius, space } from '@/constants/theme';
import { calendarWeeks } from '@/domain/history';
import { RESULTS, type Match, type Result } from '@/domain/records';
import { tallyOf } from '@/domain/stats/tally';
import { WEEKDAYS } from '@/domain/time';
import { useTheme } from '@/hooks/useTheme';
import { dayLabel } from '@/utils/dateLabels';

/** A win is a full dot, a loss a ring and no result a dash, so colour is never the only sign. */
function Mark({ result }: { result: Result }) {
  const { solid } = useTheme().hues[hueOf.result[result]];
  return (
    <View
      style={[
        styles.mark,
        { borderColor: solid },
        result === 'win' && { backgroundColor: solid },
        result === 'none' && styles.dash,
      ]}
    />
  );
}

interface CalendarProps {
  month: string;
  days: ReadonlyMap<string, readonly Match[]>;
  chosenDay: string | null;
  today: string;
  onChoose: (day: string) => void;
}

export function Calendar({ month, days, chosenDay, today, onChoose }: CalendarProps) {
  const { accent } = useTheme().hues;

  function cell(day: string | null, column: number) {
    if (!day) return <View key={column} style={styles.cell} />;
    const played = days.get(day) ?? [];
    return (
      <Touchable
        key={column}
        role="radio"
        aria-checked={day === chosenDay}
        aria-label={
          played.length
            ? `${dayLabel(day)}: ${strings.matches(played.length)}, ${strings.spokenTally(tallyOf(played))}`
            : dayLabel(day)
        }
        testID={`day-${day}`}
        onPress={() => onChoose(day)}
        style={[styles.cell, day === chosenDay && { backgroundColor: accent.tint }]}
      >
        <Text
          variant={day === today ? 'strong' : 'body'}
          tone={day === today ? 'accent' : undefined}
          maxFontSizeMultiplier={1.3}
        >
          {Number(day.slice(8))}
        </Text>
        <View style={styles.marks}>
          {RESULTS.map(
            (result) => played.some((match) => match.result === result) && <Mark key={result} result={result} />,
          )}
        </View>
      </Touchable>
    );
  }

  return (
    <View>
      <Row gap="none" aria-hidden>
        {WEEKDAYS.map((weekday) => (
          <Text key={weekday} variant="caption" tone="secondary" maxFontSizeMultiplier={1.3} centred fill>
            {strings.weekday[weekday].slice(0, 3)}
          </Text>
        ))}
      </Row>
      {calendarWeeks(month).map((week, index) => (
        <Row key={index} gap="none">
          {week.map(cell)}
        </Row>
      ))}
      <Row gap="lg" aria-hidden style={styles.legend}>
        {RESULTS.map((result) => (
          <Row key={result} gap="xs">
            <Mark result={result} />
            <Text variant="caption" tone="secondary">
              {strings.result[result]}
            </Text>
          </Row>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, alignItems: 'center', gap: 2, borderRadius: radius.input },
  marks: { flexDirection: 'row', alignItems: 'center', gap: 2, height: 9 },
  mark: { width: 9, height: 9, borderWidth: 2, borderRadius: radius.pill },
  dash: { height: 2, borderWidth: 1 },
  legend: { justifyContent: 'center', marginTop: space.sm },
});
