import type { SQLiteDatabase } from 'expo-sqlite';
import { create } from 'zustand';

import { strings } from '@/constants/strings';
import { readAppState } from '@/database/appState';
import { claimDatabase } from '@/database/claim';
import { enqueue } from '@/database/connection';
import { storageFault, type StorageFault } from '@/database/faults';
import { purgeDeletedMatches, readMatches } from '@/database/matches';
import { readPlayers } from '@/database/players';
import { recoverFrom } from '@/database/recover';
import { readRuleSets } from '@/database/ruleSets';
import { readHabits } from '@/domain/entry/draft';
import { resumeSession } from '@/domain/live/checkpoint';
import type { Match } from '@/domain/records';
import { settlesHome } from '@/domain/stats/home';
import { reportError } from '@/services/crashReports';

import { useLive } from './liveStore';
import { loadPro } from './proStore';
import { publishRecords, useRecords } from './recordsStore';
import { syncReminder } from './reminderStore';
import { loadSettings } from './settingsStore';
import { showProblem } from './toastStore';
import { useToday } from './todayStore';

export type Phase = 'opening' | 'otherTab' | 'ready' | StorageFault;

export const useStartup = create<{ phase: Phase }>(() => ({ phase: 'opening' }));

const SMALLEST_PAGE = 64;
const LARGEST_PAGE = 1024;

function resumeLiveMatch(checkpoint: string) {
  const session = resumeSession(checkpoint, useRecords.getState());
  useLive.setState({ session });
  if (!session) showProblem(strings.live.checkpointDamaged);
}

/** Home shows as soon as the newest matches settle it; the rest follow. As one job, it lets no write between pages. */
async function loadRecords(db: SQLiteDatabase, preferences: Promise<unknown>) {
  const [players, ruleSets, state] = await Promise.all([readPlayers(db), readRuleSets(db), readAppState(db)]);
  let matches: Match[] = [];
  let historyLoaded = false;
  async function readPage() {
    const size = Math.min(LARGEST_PAGE, Math.max(SMALLEST_PAGE, matches.length * 3));
    const page = await readMatches(db, size, matches.length);
    matches = matches.concat(page);
    historyLoaded = page.length < size;
  }

  while (!historyLoaded && !settlesHome(matches, useToday.getState())) await readPage();
  publishRecords({ players, ruleSets, matches }, readHabits(state.habits, ruleSets), historyLoaded);
  await preferences;
  if (state.live) resumeLiveMatch(state.live);
  useStartup.setState({ phase: 'ready' });

  while (!historyLoaded) await readPage();
  useRecords.setState({ matches, historyLoaded });
  // A full disk must not keep the user from reading; these stay hidden until a purge works.
  await purgeDeletedMatches(db).catch(reportError);
}

/** Whatever goes wrong here, the file is left as it is. */
export async function start() {
  try {
    await claimDatabase(() => useStartup.setState({ phase: 'otherTab' }));
    const preferences = Promise.all([loadSettings(), loadPro()]);
    await enqueue((db) => loadRecords(db, preferences));
  } catch (error) {
    if (await recoverFrom(error).catch(() => false)) return;
    reportError(error);
    return useStartup.setState({ phase: storageFault(error) });
  }
  await syncReminder();
}
