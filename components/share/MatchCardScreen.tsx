import { strings } from '@/constants/strings';
import { teamIds } from '@/domain/lineup';
import { pointsOf, SIDES, type Match } from '@/domain/records';
import { dayOf } from '@/domain/time';
import { useRecords } from '@/store/recordsStore';
import { dayLabel } from '@/utils/dateLabels';

import { CardPreview } from './CardPreview';

/** Notes and feeling are private, and stay off the card. */
export function MatchCardScreen({ match }: { match: Match }) {
  const players = useRecords((state) => state.players);
  const selfId = useRecords((state) => state.selfId);
  const day = dayOf(match.playedAt);
  return (
    <CardPreview
      title={strings.share.title}
      fileName={`badminton-match-${day}`}
      content={{
        kicker: `${strings.discipline[match.discipline]} · ${dayLabel(day)}`,
        headline: strings.result[match.result],
        lines: SIDES.map((side) => [
          strings.team(teamIds(match, side, selfId).flatMap((id) => players.get(id)?.name ?? [])),
          match.games.map((game) => String(pointsOf(game, side))),
        ]),
        footnote: [
          match.status !== 'completed' && strings.status[match.status],
          strings.matchType[match.matchType],
          match.venue,
        ]
          .filter(Boolean)
          .join(' · '),
      }}
    />
  );
}
