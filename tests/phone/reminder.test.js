import { device, launch } from './support/app';
import { recordingReminders } from './support/standIns';

const scheduled = () => [...device.notifications.triggers.values()];

async function withReminderAt(time) {
  const app = await launch('/settings');
  await app.tap('reminder-switch');
  await app.setClock('reminder-time', time);
  return app;
}

test('acceptance 11: a reminder set five minutes ahead is due then, and a tap opens Log Match', async () => {
  const due = new Date(2026, 5, 10, 19, 35);
  const app = await withReminderAt(due);
  const { AlarmType, RepeatFrequency } = require('@notifee/react-native');
  const [{ notification, trigger }, ...others] = scheduled();
  expect(others).toEqual([]);
  expect(trigger).toMatchObject({
    timestamp: due.getTime(),
    repeatFrequency: RepeatFrequency.DAILY,
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
  await app.wait(5 * 60_000);
  await app.act(() => device.notifications.tap(notification));
  expect(app.pathname()).toBe('/log');
});

test('a tap that starts the app opens Log Match over Home, and tomorrow’s reminder is set again', async () => {
  await withReminderAt(new Date(2026, 5, 10, 19, 35));
  jest.setSystemTime(new Date(2026, 5, 10, 19, 36));
  Object.assign(device.notifications, { launchedBy: scheduled()[0].notification, exactAlarms: true });
  const app = await launch();
  await app.wait(50);
  expect(app.pathname()).toBe('/log');
  const { AlarmType } = require('@notifee/react-native');
  expect(scheduled()[0].trigger).toMatchObject({
    timestamp: new Date(2026, 5, 11, 19, 35).getTime(),
    alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
  });
  await app.tap('back');
  expect(app.has('home')).toBe(true);
});

test('a refused permission resets the switch and links to system settings', async () => {
  device.notifications.allowed = false;
  const app = await launch('/settings');
  await app.tap('reminder-switch');
  expect([app.checked('reminder-switch'), scheduled()]).toEqual([false, []]);
  await app.tap(app.library.screen.getByText('Open system settings'));
  expect(app.native.Linking.openSettings).toHaveBeenCalled();
});

test('switching off cancels it', async () => {
  const reminders = (device.standIns.reminders = recordingReminders());
  const app = await withReminderAt(new Date(2026, 5, 10, 7, 5));
  expect(reminders.scheduled).toEqual(['21:00', '07:05']);
  await app.tap('reminder-switch');
  expect(reminders.scheduled).toEqual([]);
});

test('without notifee’s native module the app runs and Settings says so', async () => {
  device.notifications.installed = false;
  const app = await launch('/settings');
  expect([app.shows(/not available in a browser or in Expo Go/), app.has('reminder-switch')]).toEqual([true, false]);
});
