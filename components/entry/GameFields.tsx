import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { FieldError, Input } from '@/components/ui/Input';
import { Segmented } from '@/components/ui/Segmented';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { strings } from '@/constants/strings';
import { withLoserScore, withWinnerScore, type GameRow, type RowFault } from '@/domain/entry/gameRows';
import { otherSide, SIDES, type Rules, type Side, type Status } from '@/domain/records';

const say = strings.entry;

interface GameFieldsProps {
  game: number;
  row: GameRow;
  rules: Rules;
  status: Status;
  fault: RowFault | null;
  onChange: (row: GameRow) => void;
  onWinner: (winner: Side) => void;
  onRemove: () => void;
}

export function GameFields({ game, row, rules, status, fault, onChange, onWinner, onRemove }: GameFieldsProps) {
  const score = {
    inputMode: 'numeric',
    maxLength: 3,
    selectTextOnFocus: true,
    invalid: fault === 'impossible',
    style: styles.score,
  } as const;
  return (
    <Column gap="xs">
      <Row>
        <Text variant="label" fill>
          {row.winner
            ? strings.game(game)
            : `${strings.game(game)}: ${status === 'completed' ? say.whoWon : say.whoLed}`}
        </Text>
        {[
          row.winner ? strings.side[row.winner] : say.winner,
          row.winner ? strings.side[otherSide(row.winner)] : say.loser,
        ].map((heading) => (
          <Text
            key={heading}
            variant="caption"
            tone="secondary"
            centred
            maxFontSizeMultiplier={1.3}
            style={styles.heading}
          >
            {heading}
          </Text>
        ))}
      </Row>
      <Row>
        <Segmented
          bold
          label={say.winnerOf(game)}
          values={SIDES}
          labelOf={(side) => strings.side[side]}
          value={row.winner}
          onChange={onWinner}
          testID={`game-${game}`}
          style={styles.toggle}
        />
        <Input
          {...score}
          label={say.winnerScoreOf(game)}
          value={row.winnerScore}
          onChangeText={(text) => onChange(withWinnerScore(row, status, text))}
          testID={`game-${game}-winner`}
        />
        <Input
          {...score}
          label={say.loserScoreOf(game)}
          value={row.loserScore}
          onChangeText={(text) => onChange(withLoserScore(row, rules, text))}
          testID={`game-${game}-loser`}
        />
      </Row>
      {fault && (
        <Row style={styles.fault}>
          <FieldError message={say.rowFault[fault]} testID={`game-${game}-error`} />
          {fault === 'afterMatchEnded' && (
            <IconButton icon="delete" label={say.removeGame(game)} testID={`game-${game}-remove`} onPress={onRemove} />
          )}
        </Row>
      )}
    </Column>
  );
}

const SCORE_WIDTH = 56;

const styles = StyleSheet.create({
  toggle: { flex: 1 },
  heading: { width: SCORE_WIDTH },
  score: { width: SCORE_WIDTH, paddingHorizontal: 0, fontSize: 20, fontWeight: '700', textAlign: 'center' },
  fault: { justifyContent: 'space-between' },
});
