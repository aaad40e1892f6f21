import { useEffect, useEffectEvent } from 'react';

/** After the item has been drawn, and before anyone can have answered it. */
const DELAY_MS = 100;

/** Grades a near miss while the learner reads, since code and tables are slowest the first time they are used. */
export function useRehearsal(grade: (input: string) => unknown, answer: string): void {
  const rehearse = useEffectEvent(grade);
  useEffect(() => {
    const timer = setTimeout(() => rehearse(answer.slice(1)), DELAY_MS);
    return () => clearTimeout(timer);
  }, [answer]);
}
