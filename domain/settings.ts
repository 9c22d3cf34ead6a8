export const THEMES = ['light', 'dark', 'system'] as const;
export const ACCENTS = ['teal', 'blue', 'violet', 'rose'] as const;
export const CLOCK_TIME = /^([01]\d|2[0-3]):[0-5]\d$/;

export interface Settings {
  theme: (typeof THEMES)[number];
  accent: (typeof ACCENTS)[number];
  reminderOn: boolean;
  /** `HH:mm`, local time. */
  reminderTime: string;
}

export const DEFAULT_SETTINGS: Settings = { theme: 'system', accent: 'teal', reminderOn: false, reminderTime: '21:00' };

/** Each setting is stored as text under its own key, so damage to one costs only that one. */
export function readSettings(stored: ReadonlyMap<string, string | null>): { settings: Settings; damaged: boolean } {
  let damaged = false;
  function read<Key extends keyof Settings>(key: Key, parse: (text: string) => Settings[Key] | undefined) {
    const text = stored.get(key) ?? null;
    const value = text === null ? DEFAULT_SETTINGS[key] : parse(text);
    damaged ||= value === undefined;
    return value ?? DEFAULT_SETTINGS[key];
  }
  const settings = {
    theme: read('theme', (text) => THEMES.find((theme) => theme === text)),
    accent: read('accent', (text) => ACCENTS.find((accent) => accent === text)),
    reminderOn: read('reminderOn', (text) => [true, false].find((on) => String(on) === text)),
    reminderTime: read('reminderTime', (text) => (CLOCK_TIME.test(text) ? text : undefined)),
  };
  return { settings, damaged };
}
