import { router } from 'expo-router';

import { ProCard } from '@/components/pro/ProCard';
import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Card';
import { Figures } from '@/components/ui/Figures';
import { Text } from '@/components/ui/Text';
import { strings } from '@/constants/strings';
import { STRENGTHS, TIMES_OF_DAY, type ProStats } from '@/domain/stats/proStats';
import { WEEKDAYS } from '@/domain/time';
import { useSelf } from '@/hooks/usePlayers';

import { NotEnough, RateRows } from './RateRows';

const say = strings.stats;

function Points({ points: { games, won, lost } }: ProStats) {
  if (!games) return <NotEnough />;
  const difference = Math.round(((won - lost) / games) * 10) / 10;
  const sign = difference > 0 ? '+' : difference < 0 ? '−' : '';
  return (
    <>
      <Figures
        figures={[
          { label: say.pointsWon, value: (won / games).toFixed(1) },
          { label: say.pointsLost, value: (lost / games).toFixed(1) },
          {
            label: say.pointDifference,
            value: sign + Math.abs(difference).toFixed(1),
            tone: difference < 0 ? 'red' : 'green',
          },
        ]}
      />
      <Text variant="caption" tone="secondary" centred>
        {say.overGames(games)}
      </Text>
    </>
  );
}

function Strength({ byStrength }: ProStats) {
  if (useSelf()?.grade)
    return (
      <RateRows rows={STRENGTHS.map((key) => [say.strength[key], byStrength.get(key)])} because={say.gradesNeeded} />
    );
  return (
    <>
      <NotEnough because={say.ownGradeMissing} />
      <Button kind="grey" label={say.setGrade} onPress={() => router.navigate('/settings')} />
    </>
  );
}

function Timing({ byWeekday, byTimeOfDay }: ProStats) {
  if (!byWeekday.size) return <NotEnough />;
  return (
    <>
      <RateRows rows={WEEKDAYS.map((day) => [strings.weekday[day], byWeekday.get(day)])} />
      <Divider />
      <RateRows rows={TIMES_OF_DAY.map((time) => [say.timeOfDay[time], byTimeOfDay.get(time)])} />
    </>
  );
}

/** `stats` is null while the cards are locked. */
export function ProStatCards({ stats }: { stats: ProStats | null }) {
  return (
    <>
      <ProCard {...say.proCards.points} icon="shuttle">
        {stats && <Points {...stats} />}
      </ProCard>
      <ProCard {...say.proCards.strength} icon="versus">
        {stats && <Strength {...stats} />}
      </ProCard>
      <ProCard {...say.proCards.close} icon="streak">
        {stats && (
          <RateRows
            rows={[
              [say.twoPointGames, stats.closeGames],
              [say.deuceGames, stats.deuceGames],
            ]}
          />
        )}
      </ProCard>
      <ProCard {...say.proCards.comebacks} icon="trend">
        {stats && <RateRows rows={[[say.afterLosingGame1, stats.afterLosingGame1]]} />}
      </ProCard>
      <ProCard {...say.proCards.timing} icon="calendar">
        {stats && <Timing {...stats} />}
      </ProCard>
    </>
  );
}
