/** One loaded clip. */
export interface ClipPlayer {
  /** Plays from the start, at the same pitch whatever the rate. */
  play(rate: number): void;
  stop(): void;
  release(): void;
}

export type OpenClip = (asset: number | string, onFailed: () => void) => ClipPlayer;
