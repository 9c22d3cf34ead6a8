const ATTEMPTS_KEY = 'openAttempts';
const MOST_ATTEMPTS = 8;
const WITHIN_MS = 30_000;
const WAIT_MS = 300;

/** SQLite's worker makes six spare files on its first run, and never makes up for those that a reload cut short. */
async function completeFilePool() {
  const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
  await Promise.all(['a', 'b', 'c', 'd', 'e'].map((name) => pool.getFileHandle(`spare-${name}`, { create: true })));
}

/**
 * A reload at the wrong moment leaves the last page's worker holding the files for a moment, or
 * their pool incomplete. SQLite's worker cannot be started twice, so the page is loaded again.
 */
export async function recoverFrom(error: unknown): Promise<boolean> {
  const poolIncomplete = /code 14\b/.test(String(error));
  if (!poolIncomplete && !String(error).includes('NoModificationAllowedError')) return false;

  const attempts = (sessionStorage.getItem(ATTEMPTS_KEY) ?? '')
    .split(',')
    .filter((at) => Date.now() - Number(at) < WITHIN_MS);
  if (attempts.length >= MOST_ATTEMPTS) return false;
  sessionStorage.setItem(ATTEMPTS_KEY, [...attempts, Date.now()].join());
  if (poolIncomplete) await completeFilePool();
  setTimeout(() => location.reload(), WAIT_MS);
  return true;
}
