import * as fc from 'fast-check';

import { anyRules } from '@/tests/support/arbitraries';
import { play, playOn, rally, sessionOf } from '@/tests/support/play';
import { playerOf } from '@/tests/support/records';
import { byId } from '@/utils/collections';

import { checkDraft } from '../entry/checkDraft';
import { PRESETS, resultFor } from '../rules';
import { serveOf, stakeFor } from './board';
import { checkpointOf, resumeSession } from './checkpoint';
import { serviceBox } from './court';
import { leads, ralliesAddUp, serveRecord } from './runOfPlay';
import { draftOfSession, UNDO_STEPS, undone, withEvent } from './session';

const { '21x3': TO_21, '25x1': TO_25 } = Object.fromEntries(byId(PRESETS));
const [U, T] = ['U', 'T'].map((letter) => (count) => letter.repeat(count));
const level = (points) => 'UT'.repeat(points);
const serve = ({ format, board }) => serveOf(format, board);
const saved = (session, ending) =>
  checkDraft(draftOfSession(session, ending), {
    rules: session.format,
    selfId: 'me',
    now: new Date(2027, 0),
    newId: () => 'id',
  });
const resume = (checkpoint, rules) =>
  resumeSession(checkpoint, {
    ruleSets: new Map([['21x3', rules]]),
    players: byId(['me', 'partner', 'bo', 'cy'].map((id) => playerOf(id))),
    selfId: 'me',
  });

const side = fc.constantFrom('us', 'them');
const anyEvent = fc.oneof(
  { weight: 12, arbitrary: fc.record({ type: fc.constant('rally'), winner: side, at: fc.nat() }) },
  { weight: 4, arbitrary: fc.constant({ type: 'playOn' }) },
  fc.constantFrom(
    { type: 'swapEnds' },
    { type: 'switchServe' },
    { type: 'swapCourts', side: 'us' },
    { type: 'swapCourts', side: 'them' },
  ),
  fc.constantFrom(
    { type: 'chooseServe', server: 'them1', receiver: 'us1' },
    { type: 'chooseServe', server: 'us1', receiver: 'them1' },
  ),
);
const anyEvents = fc.array(anyEvent, { maxLength: 300, size: 'max' });
const anyStart = fc.record({ rules: anyRules, doubles: fc.boolean(), usOnLeft: fc.boolean() });
const begin = ({ rules, ...setup }) => sessionOf(rules, setup);

describe('under any rules', () => {
  test('any events followed by as many undos give the start, passing through each earlier board', () => {
    fc.assert(
      fc.property(anyStart, anyEvents, (start, events) => {
        const before = [];
        let session = begin(start);
        for (const event of events) {
          const next = withEvent(session, event);
          if (next !== session && !session.board.prompt) before.push(session.board);
          session = next;
        }
        events.forEach(() => {
          session = undone(session);
          if (before.length) expect(session.board).toBe(before.pop());
        });
        expect(session).toEqual(begin(start));
      }),
    );
  });

  test('a checkpoint resumes to an equal state, undo history included', () => {
    fc.assert(
      fc.property(
        anyStart,
        fc.array(fc.option(anyEvent, { freq: 8 }), { maxLength: 200, size: 'max' }),
        (start, steps) => {
          const session = steps.reduce(
            (latest, event) => (event ? withEvent(latest, event) : undone(latest)),
            begin(start),
          );
          expect(resume(checkpointOf(session), start.rules)).toEqual(session);
        },
      ),
    );
  });

  test('every finished match passes the form, and so does one stopped at any rally', () => {
    fc.assert(
      fc.property(anyStart, fc.infiniteStream(side), (start, winners) => {
        let session = begin(start);
        while (session.board.prompt?.kind !== 'matchOver') {
          expect(saved(session, 'stopped').ok).toBe(true);
          session = rally(playOn(session), winners.next().value);
        }
        const match = saved(session).value;
        expect(match.result).toBe(resultFor(session.board.prompt.winner));
        expect(match.games.every((game) => ralliesAddUp(game.rallies, game))).toBe(true);
      }),
    );
  });
});

describe('faults seen in other scoreboards', () => {
  test('the winner of game 1 serves game 2, and the loser cannot be chosen to', () => {
    const over = play(sessionOf(TO_21, { doubles: true }), T(21));
    expect(withEvent(over, { type: 'chooseServe', server: 'us1', receiver: 'them1' })).toBe(over);
    expect(serve(playOn(withEvent(over, { type: 'chooseServe', server: 'them2', receiver: 'us2' })))).toEqual({
      server: 'them2',
      receiver: 'us2',
      court: 'right',
    });
  });

  test('undo brings back the server and the courts with the score', () => {
    const before = play(sessionOf(TO_21, { doubles: true }), 'U');
    expect(serve(before)).toEqual({ server: 'us1', receiver: 'them2', court: 'left' });
    expect(serve(undone(play(before, 'T')))).toEqual(serve(before));
  });

  test('the interval does not come again at 11–11', () => {
    const interval = play(sessionOf(TO_21), `${level(10)}U`);
    expect(interval.board.prompt.kind).toBe('interval');
    expect(play(interval, 'T').board.prompt).toBeNull();
  });

  test('when court time runs out at 21–17, 9–6, both scores are kept', () => {
    const match = saved(play(sessionOf(TO_21), `${level(17)}${U(4)}${level(6)}${U(3)}`), 'stopped').value;
    expect(match).toMatchObject({
      status: 'stopped',
      result: 'none',
      games: [
        { ourScore: 21, theirScore: 17 },
        { ourScore: 9, theirScore: 6 },
      ],
    });
  });
});

test('a one-game match is a decider, so ends change at its interval', () => {
  const interval = play(sessionOf(TO_25), U(13));
  expect(interval.board.prompt).toMatchObject({ kind: 'interval', changeEnds: true });
  expect(playOn(interval).board.usOnLeft).toBe(false);
});

test('without an interval, ends change at half the target in the decider only', () => {
  const rules = { gamesToWin: 2, target: 11, cap: 11, interval: null };
  expect(play(sessionOf(rules), U(6)).board.prompt).toBeNull();
  expect(play(sessionOf(rules), U(11) + T(11) + U(6)).board.prompt).toEqual({ kind: 'changeEnds' });
});

test('a tap while a prompt is up scores nothing', () => {
  const interval = play(sessionOf(TO_21), U(11));
  expect(rally(interval, 'us')).toBe(interval);
});

test('at 29–all, the side a game up has match point and the other game point', () => {
  const { format, board } = play(sessionOf(TO_21), U(21) + level(29));
  expect([stakeFor(format, board, 'us'), stakeFor(format, board, 'them')]).toEqual(['matchPoint', 'gamePoint']);
});

test('corrections move players and the serve, never the score', () => {
  const before = play(sessionOf(TO_21, { doubles: true }), 'UUU');
  const after = [{ type: 'swapEnds' }, { type: 'swapCourts', side: 'them' }, { type: 'switchServe' }].reduce(
    withEvent,
    before,
  );
  expect(after.board).toMatchObject({ game: before.board.game, usOnLeft: false });
  expect(serve(after)).toEqual({ server: 'them2', receiver: 'us2', court: 'right' });
});

test('undo holds 500 steps, and the checkpoint every rally', () => {
  const rules = { gamesToWin: 2, target: 30, cap: 99, interval: null };
  const session = undone(play(sessionOf(rules), `${level(98)}U${level(98)}T${level(98)}`));
  expect(session.undoStack).toHaveLength(UNDO_STEPS - 1);
  expect(resume(checkpointOf(session), rules)).toEqual(session);
});

test.each(['', '{"setup":', '{}', checkpointOf(sessionOf(TO_21, { opponentIds: ['gone'] }))])(
  'a damaged checkpoint resumes to nothing',
  (checkpoint) => {
    expect(resume(checkpoint, TO_21)).toBeNull();
  },
);

test('seen from the side, the left team’s right court is the near one and the right team’s the far one', () => {
  expect(serviceBox(true, 'right', true)).toEqual({ x: 76, y: 305, width: 396, height: 305 });
  expect(serviceBox(false, 'right', false)).toEqual({ x: 868, y: 46, width: 472, height: 259 });
});

test('the run of play counts the lead, and points won on serve and on receive', () => {
  const { rallies } = play(sessionOf(TO_21), 'UUTTU').board.game;
  expect(leads(rallies)).toEqual([0, 1, 2, 1, 0, 1]);
  expect(serveRecord([rallies])).toEqual({ onServe: { won: 2, played: 3 }, onReceive: { won: 1, played: 2 } });
});
