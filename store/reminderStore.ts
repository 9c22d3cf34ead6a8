import { create } from 'zustand';

import type { Settings } from '@/domain/settings';
import { reportError } from '@/services/crashReports';
import { reminders } from '@/services/reminders';

import { changeSettings, useSettings } from './settingsStore';

export const useReminder = create<{ problem: 'refused' | 'failed' | null }>(() => ({ problem: null }));

async function applyToDevice(): Promise<'refused' | null> {
  if (!reminders) return null;
  const { reminderOn, reminderTime } = useSettings.getState();
  if (reminderOn && (await reminders.permission()) === 'granted') {
    await reminders.schedule(reminderTime);
    return null;
  }
  await reminders.cancel();
  return reminderOn ? 'refused' : null;
}

let lastSync = Promise.resolve();

/**
 * Makes the device agree with the settings, and the switch with the device. It runs at each start
 * as well, because a daily repeat drifts after a clock change or a reboot.
 */
export function syncReminder(): Promise<void> {
  lastSync = lastSync.then(async () => {
    const problem = await applyToDevice().catch((error: unknown) => {
      reportError(error);
      return 'failed' as const;
    });
    useReminder.setState({ problem });
    if (problem === 'refused') await changeSettings({ reminderOn: false });
  });
  return lastSync;
}

export async function changeReminder(changes: Partial<Pick<Settings, 'reminderOn' | 'reminderTime'>>) {
  await changeSettings(changes);
  await syncReminder();
}
