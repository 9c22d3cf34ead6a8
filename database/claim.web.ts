// A reload hands the lock over within moments, which is no reason to blame another tab.
const PATIENCE_MS = 400;

/** One tab holds the database until it closes; the others wait their turn. */
export function claimDatabase(onWait: () => void): Promise<void> {
  return new Promise((resolve, reject) => {
    let claimed = false;
    const holdForGood = () => {
      claimed = true;
      // Without this a browser may clear the records when its disk runs low.
      navigator.storage.persist().catch(() => {});
      resolve();
      return new Promise<never>(() => {});
    };
    navigator.locks.request('records', holdForGood).catch(reject);
    setTimeout(() => claimed || onWait(), PATIENCE_MS);
  });
}
