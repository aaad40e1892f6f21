/** Where the handwriting templates are kept once they have been fetched. */
export interface ModelStore {
  /** The templates can be read with no connection. */
  isReady(): Promise<boolean>;
  /** Fetches them first if they are not ready. */
  read(): Promise<Uint8Array>;
  /** Forgets a copy that turned out to be unusable. */
  discard(): Promise<void>;
}
