import { readFile } from 'node:fs/promises';

/** A player's hands on the web build, for the browser tests, the benchmark and the screenshots. */
export function playerOn(page) {
  const get = (id) => page.getByTestId(id).filter({ visible: true });
  const player = {
    page,
    get,
    taps: 0,

    async open(path = '/', ready = 'home') {
      await page.goto(path);
      await get(ready).first().waitFor();
    },

    async tap(...ids) {
      for (const id of ids) {
        await (typeof id === 'string' ? get(id).first() : id).click();
        player.taps += 1;
      }
    },

    chip: (name) => get('recent-player').and(page.getByRole('button', { name, exact: true })),

    /** Types new names into the picker, from the given slot on. */
    async addPlayers(slot, ...names) {
      await player.tap(`slot-${slot}`);
      for (const name of names) {
        await get('picker-search').fill(name);
        await player.tap('picker-add');
      }
      await get('picker-search').waitFor({ state: 'hidden' });
    },

    /** Each game is its winner and the loser's score, as in `['us', 15]`. */
    async enterGames(...games) {
      for (const [index, [winner, loserScore]] of games.entries())
        await player.tap(`game-${index + 1}-${winner}`, `score-chip-${loserScore}`);
    },

    async save() {
      await player.tap('save-match');
      await get('match-detail').waitFor();
    },

    /** From Home and back: one game to 21 against a new player. */
    async logSingles(name, winner = 'us', loserScore = 15) {
      await player.tap('log-match', 'discipline-MS', 'rules-21x1');
      await player.addPlayers('opponent-1', name);
      await player.enterGames([winner, loserScore]);
      await player.save();
      await player.tap('back');
    },

    /** From Home, with new players: one name for singles, three for doubles. */
    async startLive(names, rules = '21x3') {
      await player.tap('live-scoreboard', names.length === 1 ? 'discipline-MS' : 'discipline-MD', `rules-${rules}`);
      await player.addPlayers(names.length === 1 ? 'opponent-1' : 'partner', ...names);
      await player.tap('start-live');
    },

    /** Taps the half of each rally's winner, U or T, wherever that team now stands. */
    async rallies(winners) {
      for (const winner of winners) {
        const box = await get(winner === 'U' ? 'score-us' : 'score-them').boundingBox();
        await page.mouse.click(box.x + box.width / 2, box.y + box.height / 2);
      }
    },

    score: async () => `${await get('score-us').textContent()}–${await get('score-them').textContent()}`,

    async pickFile(button, file) {
      const chooser = page.waitForEvent('filechooser');
      await player.tap(button);
      await (
        await chooser
      ).setFiles(typeof file === 'string' ? file : { name: 'backup.json', mimeType: 'application/json', buffer: file });
    },

    /** From any tab, ending on Settings. */
    async restore(backup) {
      await player.tap('tab-settings');
      await player.pickFile(
        'restore-backup',
        typeof backup === 'string' ? backup : Buffer.from(JSON.stringify(backup)),
      );
      await player.tap('confirm');
      await get('toast').filter({ hasText: 'Backup restored' }).waitFor();
    },

    async download(button) {
      const download = page.waitForEvent('download');
      await player.tap(button);
      return readFile(await (await download).path());
    },

    async exportBackup() {
      await player.tap('tab-settings');
      return JSON.parse(await player.download('export-backup'));
    },

    async swipeAway(row) {
      const { x, y, width, height } = await row.boundingBox();
      await page.mouse.move(x + width - 30, y + height / 2);
      await page.mouse.down();
      await page.mouse.move(x + width - 230, y + height / 2, { steps: 8 });
      await page.mouse.up();
    },
  };
  return player;
}
