import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { drawOffstage, DRAWINGS_TO_WARM_UP } from '@/src/device/offstage';

/** After the item has been drawn, and before anyone can have answered it. */
const DELAY_MS = 100;
/** Leaves room for a keystroke between rounds. */
const GAP_MS = 15;

/**
 * Grades and draws near misses while the learner reads, since code and tables are slowest when first used.
 * What `verdictOn` returns is drawn outside the app's providers.
 */
export function useRehearsal(verdictOn: (input: string) => ReactNode, answer: string): void {
  const rounds = useRef(0);
  const rehearse = useEffectEvent((input: string) => drawOffstage(verdictOn(input)));
  useEffect(() => {
    let timer = setTimeout(runRound, DELAY_MS);
    function runRound(): void {
      rehearse(answer.slice(1));
      rounds.current += 1;
      if (rounds.current < DRAWINGS_TO_WARM_UP) timer = setTimeout(runRound, GAP_MS);
    }
    return () => clearTimeout(timer);
  }, [answer]);
}
