import { MatchesChart, WinRateChart } from '@/components/charts/MonthCharts';
import { Card } from '@/components/ui/Card';
import { Figures } from '@/components/ui/Figures';
import { strings } from '@/constants/strings';
import { hueOf } from '@/constants/theme';
import type { Match } from '@/domain/records';
import { lastTwelveMonths } from '@/domain/stats/months';
import { streaks } from '@/domain/stats/streaks';
import { decided } from '@/domain/stats/tally';

import { NotEnough } from './RateRows';

const say = strings.stats;

/** The cards that ignore the period selector. */
export function LongRunCards({ matches, month }: { matches: readonly Match[]; month: string }) {
  const months = lastTwelveMonths(matches, month);
  const { current, longestWin, longestLoss } = streaks(matches);
  return (
    <>
      <Card title={say.matchesChart} icon="chart">
        {months.some((figures) => figures.matches) ? <MatchesChart months={months} /> : <NotEnough />}
      </Card>
      <Card title={say.rateChart} icon="trend">
        {months.some(decided) ? <WinRateChart months={months} /> : <NotEnough />}
      </Card>
      <Card title={say.streaks} icon="streak" testID="streaks">
        {current ? (
          <Figures
            figures={[
              {
                label: say.current,
                value: `${current.length} ${strings.resultLetter[current.result]}`,
                tone: hueOf.result[current.result],
              },
              { label: say.longestWin, value: String(longestWin) },
              { label: say.longestLoss, value: String(longestLoss) },
            ]}
          />
        ) : (
          <NotEnough />
        )}
      </Card>
    </>
  );
}
