import { Fragment, useEffect, useRef, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { Card, Divider } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/Chip';
import { useReveal } from '@/components/ui/Scroll';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { strings } from '@/constants/strings';
import type { Draft } from '@/domain/entry/draft';
import { BLANK_ROW, rowFaults, visibleRowCount, withLoserScore, type GameRow } from '@/domain/entry/gameRows';
import { nextEmptySlot } from '@/domain/lineup';
import { RESULTS, type Rules } from '@/domain/records';

import { GameFields } from './GameFields';
import { ScorePad } from './ScorePad';

interface GamesCardProps {
  draft: Draft;
  rules: Rules;
  /** Also flags what is merely missing, which would nag while the row is being filled. */
  showGaps: boolean;
  onChange: (changes: Partial<Draft>) => void;
}

export function GamesCard({ draft, rules, showGaps, onChange }: GamesCardProps) {
  const { rows, status } = draft;
  const shown = rows.slice(0, visibleRowCount(rows, rules));
  const faults = rowFaults(rows, rules, status);

  // The pad serves the game last touched, or else the first that lacks its loser's score.
  const [touched, setTouched] = useState<number | null>(null);
  const padAt = touched !== null && touched < shown.length ? touched : shown.findIndex((row) => !row.loserScore);

  const reveal = useReveal();
  const padGame = useRef<View>(null);
  const lineupReady = !nextEmptySlot(draft.lineup, draft.discipline);
  const [padShowsFor, setPadShowsFor] = useState(0);
  useEffect(() => {
    if (lineupReady || padShowsFor > 0) reveal(padGame.current);
  }, [reveal, lineupReady, padShowsFor]);

  const setRow = (index: number, row: GameRow) =>
    onChange({ rows: rows.map((other, place) => (place === index ? row : other)) });

  function movePad(index: number | null) {
    Keyboard.dismiss();
    setTouched(index);
    setPadShowsFor((moves) => moves + 1);
  }

  return (
    <Card>
      {shown.map((row, index) => {
        const fault = faults[index] ?? null;
        return (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            <View ref={index === padAt ? padGame : undefined} collapsable={false}>
              <Column>
                <GameFields
                  game={index + 1}
                  row={row}
                  rules={rules}
                  status={status}
                  fault={showGaps || fault === 'impossible' || fault === 'afterMatchEnded' ? fault : null}
                  onChange={(next) => setRow(index, next)}
                  onWinner={(winner) => {
                    setRow(index, { ...row, winner });
                    movePad(row.loserScore && winner !== row.winner ? null : index);
                  }}
                  onRemove={() => onChange({ rows: [...rows.filter((_, place) => place !== index), BLANK_ROW] })}
                />
                {index === padAt && (
                  <ScorePad
                    rules={rules}
                    title={`${strings.entry.padTitle[row.winner ?? 'unknown']} · ${strings.rules.name(rules)}`}
                    chosen={row.loserScore}
                    onChoose={(score) => {
                      setRow(index, withLoserScore(row, rules, score));
                      movePad(null);
                    }}
                  />
                )}
              </Column>
            </View>
          </Fragment>
        );
      })}
      {status !== 'completed' && (
        <>
          <Divider />
          <Text variant="small" tone="secondary">
            {`${strings.status[status]}. ${strings.entry.unfinishedHint}`}
          </Text>
          <ChipGroup
            label={strings.field.result}
            values={RESULTS}
            labelOf={(result) => strings.result[result]}
            value={draft.result}
            onChange={(result) => onChange({ result })}
            testID="result"
          />
        </>
      )}
    </Card>
  );
}
