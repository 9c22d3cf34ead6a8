import { useKeepAwake } from 'expo-keep-awake';
import { router, useIsFocused } from 'expo-router';
import { memo, useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Header } from '@/components/ui/Header';
import { Inert } from '@/components/ui/Inert';
import { Notice } from '@/components/ui/Notice';
import { Column, Row } from '@/components/ui/Stack';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { strings } from '@/constants/strings';
import { space } from '@/constants/theme';
import { serveOf, stakeFor } from '@/domain/live/board';
import type { Ending, LiveSession } from '@/domain/live/session';
import { SIDES, type Side } from '@/domain/records';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSeatNames } from '@/hooks/useSeatNames';
import { useTheme } from '@/hooks/useTheme';
import { announce } from '@/services/announce';
import { pulse } from '@/services/haptics';
import { ask } from '@/store/dialogStore';
import { discardLiveMatch, recordEvent, useLive } from '@/store/liveStore';
import { goBack } from '@/utils/goBack';

import { AdjustDialog } from './AdjustDialog';
import { BoardControls } from './BoardControls';
import { Court } from './Court';
import { EndDialog } from './EndDialog';
import { Half } from './Half';
import { PromptDialog } from './PromptDialog';

const say = strings.live;

const openForm = (ending?: Ending) =>
  router.navigate({ pathname: '/log', params: { from: 'live', ...(ending && { ending }) } });

function scorePoint(winner: Side) {
  const session = recordEvent({ type: 'rally', winner, at: Date.now() });
  if (session) pulse();
  if (session?.board.prompt?.kind === 'matchOver') openForm();
}

function KeepAwake() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

const BoardHeader = memo(function BoardHeader({ title, subtitle }: { title: string; subtitle: string }) {
  return <Header title={title} subtitle={subtitle} actions={<Tag solid hue="green" label={say.tag} />} />;
});

function Board({ session }: { session: LiveSession }) {
  const { setup, format, board } = session;
  const { page } = useTheme();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const landscape = width > height;
  const focused = useIsFocused();
  const names = useSeatNames(setup);
  const checkpointProblem = useLive((state) => state.checkpointProblem);
  const [dialog, setDialog] = useState<'adjust' | 'end' | null>(null);
  const waiveGuard = useLeaveGuard(true, say.askLeave);

  const serve = serveOf(format, board);
  const over = board.prompt?.kind === 'matchOver';
  const serveLine = over ? '' : say.serveLine(names.seat(serve.server), names.seat(serve.receiver), serve.court);
  const stake = SIDES.map((side) => stakeFor(format, board, side)).find(Boolean);
  const call = [say.scoreCall(names.team('us'), names.team('them'), board.game), stake && say.stake[stake], serveLine]
    .filter(Boolean)
    .join('. ');
  useEffect(() => announce(call), [call]);

  async function discard() {
    if (!(await ask(say.askDiscard))) return;
    waiveGuard();
    if (await discardLiveMatch()) goBack();
  }

  const closeDialog = () => setDialog(null);
  const half = (end: 'left' | 'right') => (
    <Half end={end} session={session} names={names} low={height < 500} onPoint={scorePoint} />
  );
  const controls = <BoardControls canUndo={session.undoStack.length > 0} onOpen={setDialog} />;
  const serveView = (
    <Column gap="sm" style={landscape && [styles.between, { width: width * 0.28 }]}>
      <Text
        variant="strong"
        centred
        numberOfLines={landscape ? 4 : 2}
        maxFontSizeMultiplier={1.2}
        testID="serve-line"
        style={styles.serveLine}
      >
        {serveLine}
      </Text>
      <Court
        serve={serve}
        positions={board.positions}
        usOnLeft={board.usOnLeft}
        doubles={format.doubles}
        nameOf={names.seat}
      />
    </Column>
  );

  return (
    <View testID="board" style={[styles.fill, { backgroundColor: page }]}>
      {focused && <KeepAwake />}
      <Inert
        inert={!!board.prompt || !!dialog}
        style={{ paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left }}
      >
        <Row style={landscape && styles.topBar}>
          <Column fill>
            <BoardHeader
              title={strings.game(board.earlierGames.length + 1)}
              subtitle={
                strings.scores(board.earlierGames) ||
                `${strings.discipline[setup.discipline]} · ${strings.rules.name(format)}`
              }
            />
          </Column>
          {landscape && controls}
        </Row>
        <Column gap="sm" fill style={styles.body}>
          {checkpointProblem && (
            <Notice message={`${say.checkpointFailed} ${checkpointProblem}`} testID="checkpoint-error" />
          )}
          <Row fill style={styles.halves}>
            {half('left')}
            {landscape && serveView}
            {half('right')}
          </Row>
          {!landscape && serveView}
          {!landscape && controls}
        </Column>
      </Inert>
      {board.prompt && !dialog && (
        <PromptDialog
          prompt={board.prompt}
          session={session}
          names={names}
          onReview={() => openForm()}
          onEnd={over ? discard : () => setDialog('end')}
        />
      )}
      {dialog === 'adjust' && (
        <AdjustDialog session={session} names={names} showCourt={height >= 640} onClose={closeDialog} />
      )}
      {dialog === 'end' && (
        <EndDialog
          onClose={closeDialog}
          onDiscard={discard}
          onEnd={(ending) => {
            closeDialog();
            openForm(ending);
          }}
        />
      )}
    </View>
  );
}

export function BoardScreen() {
  const session = useLive((state) => state.session);
  return session && <Board session={session} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  topBar: { paddingRight: space.sm, paddingVertical: 2 },
  body: { paddingHorizontal: space.sm, paddingBottom: space.sm },
  halves: { alignItems: 'stretch' },
  between: { justifyContent: 'center' },
  serveLine: { flexShrink: 0, paddingVertical: space.xs },
});
