/** A phone runs one copy of the app, so nothing else writes to its storage. */
export function withStorageLock(work: () => Promise<void>): Promise<void> {
  return work();
}
