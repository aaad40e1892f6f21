/** A write reaches other tabs' view of localStorage by a slower road than the lock does. */
const HANDOVER_MS = 50;
/** A tab that keeps the lock this long has been suspended with it, and is writing nothing. */
const PATIENCE_MS = 500;

/** Runs `work` while no other tab is reading and writing storage. */
export function withStorageLock(work: () => Promise<void>): Promise<void> {
  // Browsers offer locks only over HTTPS and on localhost.
  if (!navigator.locks) return work();
  return new Promise((resolve) => {
    let running: Promise<void> | undefined;
    function start(): Promise<void> {
      clearTimeout(timer);
      removeEventListener('pagehide', start);
      resolve((running ??= work()));
      return running.catch(() => undefined);
    }
    const timer = setTimeout(start, PATIENCE_MS);
    // A page that is closing cannot wait for its turn.
    addEventListener('pagehide', start);
    navigator.locks
      .request('ctp/storage', () => start().then(() => new Promise((done) => setTimeout(done, HANDOVER_MS))))
      // A browser that blocks site data refuses the lock; the work then meets that refusal and reports it.
      .catch(start);
  });
}
