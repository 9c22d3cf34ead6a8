import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MonthStepper } from '@/components/shared/MonthStepper';
import { Text } from '@/components/ui/Text';
import { strings } from '@/constants/strings';
import { space } from '@/constants/theme';
import { datedList, matchesByDay } from '@/domain/history';
import { inMonths } from '@/domain/period';
import type { Match } from '@/domain/records';
import { monthOf } from '@/domain/time';
import { useTheme } from '@/hooks/useTheme';

import { Calendar } from './Calendar';
import { HistoryList } from './HistoryList';

/** A month over its matches, or over those of the day that is tapped. */
export function CalendarView({ matches, today }: { matches: readonly Match[]; today: string }) {
  const theme = useTheme();
  const [month, setMonth] = useState(monthOf(today));
  const [day, setDay] = useState<string | null>(null);
  const played = useMemo(() => inMonths(matches, month), [matches, month]);
  const days = matchesByDay(played);
  const items = datedList(day ? (days.get(day) ?? []) : played);
  const newest = matches[0]?.playedAt ?? today;
  return (
    <HistoryList
      items={items}
      header={
        <View style={[styles.calendar, { backgroundColor: theme.card, borderColor: theme.border }]}>
          <MonthStepper
            month={month}
            latest={monthOf(newest > today ? newest : today)}
            onChange={(next) => {
              setMonth(next);
              setDay(null);
            }}
          />
          <Calendar month={month} days={days} chosenDay={day} today={today} onChoose={setDay} />
        </View>
      }
      footer={
        items.length ? undefined : (
          <Text tone="secondary" centred style={styles.nothing}>
            {day ? strings.history.nothingThatDay : strings.history.nothingThatMonth}
          </Text>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  calendar: { paddingHorizontal: space.xs, paddingBottom: space.md, borderTopWidth: 1, borderBottomWidth: 1 },
  nothing: { padding: space.xxl },
});
