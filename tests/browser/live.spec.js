import { expect, test } from './test';

const U = (count) => 'U'.repeat(count);

test.beforeEach(({ player }) => player.open());

test('acceptance 5: the serve moves to the left court with a point, and back with Undo', async ({ player }) => {
  const { get, tap } = player;
  await player.startLive(['Bo']);
  await expect(get('serve-line')).toHaveText('Me serves to Bo from the right court');
  await tap('half-left');
  expect(await player.score()).toBe('1–0');
  await expect(get('serve-line')).toHaveText('Me serves to Bo from the left court');
  await tap('undo');
  expect(await player.score()).toBe('0–0');
  await expect(get('serve-line')).toHaveText('Me serves to Bo from the right court');
});

test('acceptance 6: the interval comes at 11, and two games open the form filled in', async ({ player }) => {
  const { get, tap } = player;
  await player.startLive(['Ana', 'Bo', 'Cy']);
  await player.rallies(`${'UT'.repeat(9)}UU`);
  await expect(get('prompt')).toContainText('Interval');
  await player.rallies('UT');
  expect(await player.score()).toBe('11–9');
  await tap('prompt-continue');
  await player.rallies(U(10));
  await expect(get('prompt-continue')).toHaveText('Start game 2');
  await expect(get('server-them1')).toHaveCount(0);
  await tap('server-us2', 'receiver-them2', 'prompt-continue');
  await expect(get('serve-line')).toHaveText('Ana serves to Cy from the right court');

  // Ends have changed: the left half is now theirs.
  await tap('half-left');
  expect(await player.score()).toBe('0–1');
  await player.rallies(U(11));
  await tap('prompt-continue');
  await player.rallies(U(10));
  for (const [id, score] of Object.entries({ '1-winner': '21', '1-loser': '9', '2-winner': '21', '2-loser': '1' })) {
    await expect(get(`game-${id}`)).toHaveValue(score);
  }

  await tap('back', 'prompt-undo');
  expect(await player.score()).toBe('20–1');
  await player.rallies('U');
  await player.save();
  await expect(get('run-of-play')).toContainText('Game 2: 21–1');
  await tap('back');
  await expect(get('recent-match')).toHaveCount(1);
  await expect(get('resume-live')).toHaveCount(0);
});

test('five taps start doubles with recent players, and two a live rematch', async ({ player }) => {
  const { get, tap } = player;
  await tap('log-match');
  await player.addPlayers('partner', 'Ana', 'Bo', 'Cy');
  await tap('back', 'confirm');
  await tap('live-scoreboard', 'recent-player', 'recent-player', 'recent-player', 'start-live');
  await expect(get('serve-line')).toHaveText('Me serves to Bo from the right court');
  await tap('half-left', 'end-match', 'end-stopped', 'save-match');
  await tap('live-rematch', 'start-live');
  await expect(get('half-left')).toContainText(/Me.*Cy.*0/);
});

test('every tap scores, however fast, and a drag does not', async ({ page, player }) => {
  await player.startLive(['Bo']);
  const half = await player.get('half-right').boundingBox();
  const [x, y] = [half.x + 60, half.y + 100];
  await page.mouse.click(x, y, { clickCount: 8 });
  await page.mouse.down();
  await page.mouse.move(x, y + 90, { steps: 4 });
  await page.mouse.up();
  expect(await player.score()).toBe('0–8');
  await player.get('half-right').press('Enter');
  expect(await player.score()).toBe('0–9');
  await expect(page.getByRole('status')).toHaveText('Me 0, Bo 9. Bo serves to Me from the left court');
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true, isMobile: true });

  test('quick taps each score once', async ({ page, player }) => {
    await player.startLive(['Bo']);
    const half = await player.get('half-left').boundingBox();
    for (let tap = 0; tap < 9; tap += 1) await page.touchscreen.tap(half.x + 50, half.y + 100);
    await expect(player.get('score-us')).toHaveText('9');
  });
});

test('a reload and a rotation keep the score, serve, prompt and undo history', async ({ page, player }) => {
  const { get, tap } = player;
  await player.startLive(['Ana', 'Bo', 'Cy'], '25x1');
  await player.rallies(`T${U(13)}`);
  await expect(get('prompt')).toContainText(/Interval.*Change ends/);
  await page.setViewportSize({ width: 844, height: 390 });
  await page.waitForTimeout(500);
  await player.open();
  await tap('resume-live');
  await expect(get('prompt')).toContainText('13–1');
  await tap('prompt-continue');
  await expect(get('half-right').getByTestId('score-us')).toHaveText('13');
  await tap(...Array(13).fill('undo'));
  await expect(get('half-left').getByTestId('score-us')).toHaveText('0');
  await expect(get('serve-line')).toHaveText('Cy serves to Ana from the left court');
});

test('the court shows each team’s right court on its own right, and corrections can be undone', async ({ player }) => {
  const { get, tap } = player;
  await player.startLive(['Ana', 'Bo', 'Cy']);
  const corner = async (seat) => {
    const [court, name] = [await get('court').boundingBox(), await get(`court-${seat}`).boundingBox()];
    return `${name.y > court.y + court.height / 2 ? 'near' : 'far'} ${name.x > court.x + court.width / 2 ? 'right' : 'left'}`;
  };
  expect([await corner('us1'), await corner('them1')]).toEqual(['near left', 'far right']);
  await tap('half-left', 'adjust', 'adjust-ends', 'adjust-courts-them', 'adjust-serve', 'adjust-done');
  await expect(get('serve-line')).toHaveText('Cy serves to Ana from the right court');
  await expect.poll(() => corner('them2')).toBe('near left');
  expect(await player.score()).toBe('1–0');
  await tap('undo', 'undo', 'undo');
  await expect(get('serve-line')).toHaveText('Me serves to Cy from the left court');
});
