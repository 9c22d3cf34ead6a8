import { inventCareer } from '../support/career';

/** Visits every screen, sheet and dialog, calling `look` with a name at each. */
export async function tour(player, look, { longNames = false } = {}) {
  const { page, tap, get } = player;
  await player.open();
  await look('home-empty');
  for (const tab of ['history', 'stats', 'players']) {
    await tap(`tab-${tab}`);
    await look(`${tab}-empty`);
  }
  const career = inventCareer({ matches: 320, players: 16, days: 400, seed: 12 });
  if (longNames)
    for (const someone of career.players)
      someone.name = `${someone.name} Wolfeschlegelsteinhausenbergerdorff-Smythe`.slice(0, 40);
  await player.restore(career);
  await get('toast').waitFor({ state: 'hidden' });
  await look('settings');
  await tap('tab-home');
  await look('home');

  await tap('log-match');
  await look('form-empty');
  await tap('rules-custom');
  await get('use-rules').waitFor();
  await look('custom-rules');
  await tap('sheet-close', 'recent-player', 'slot-opponent-1');
  await get('picker-row').first().waitFor();
  await look('picker');
  await get('picker-search').fill('A');
  await look('picker-search');
  await get('picker-search').fill('');
  await tap('picker-row', 'picker-row', 'game-1-us');
  await look('form');
  await tap('score-chip-17', 'game-2-them', 'score-chip-20', 'save-match');
  await look('form-blocked');
  await tap('game-3-us', 'score-chip-12', 'more-details');
  await get('notes').fill('Kept the attack going in the decider.');
  await look('form-details');
  await tap('back');
  await look('dialog');
  await tap('cancel');
  await player.save();
  await look('match');
  await tap('share-match');
  await look('share-card');
  await tap('back', 'live-rematch');
  await look('live-setup');

  await tap('start-live');
  await player.rallies('UUTUTTUUTUUTTUT');
  await look('board');
  await tap('adjust');
  await look('board-adjust');
  await tap('adjust-done');
  await player.rallies('UUU');
  await look('board-interval');
  await tap('prompt-continue');
  await player.rallies('TUUTUUUTUUUU');
  await look('board-game-point');
  await player.rallies('U');
  await look('board-game-over');
  await tap('prompt-continue');
  await player.rallies('TTUTUU');
  await tap('back', 'confirm');
  await look('home-resume');
  await tap('resume-live', 'end-match');
  await look('board-end');
  await tap('end-theyRetired');
  await look('form-retired');
  await player.save();
  await get('run-of-play').scrollIntoViewIfNeeded();
  await look('match-live');

  await tap('back', 'tab-history');
  await get('match-row').first().waitFor();
  await look('history');
  await tap('view-calendar');
  await look('calendar');
  await tap('open-filters');
  await get('filter-apply').waitFor();
  await look('filters');
  await tap('sheet-close', 'tab-players');
  await look('players');
  await tap('player-row');
  await look('player');
  await tap('edit-player');
  await look('player-edit');

  await tap('back', 'back', 'tab-stats');
  await look('stats');
  await get('ranking-partners').scrollIntoViewIfNeeded();
  await look('stats-rankings');
  await get('watch-ad').nth(1).scrollIntoViewIfNeeded();
  await look('stats-locked');
  await tap('watch-ad');
  await look('ad');
  await tap('ad-close', 'confirm');
  await look('toast');
  await tap('unlock-pro', 'confirm');
  await get('pro-card').nth(2).scrollIntoViewIfNeeded();
  await look('stats-pro');
  await tap('monthly-card');
  await look('monthly-card');
  await page.goBack();
}
