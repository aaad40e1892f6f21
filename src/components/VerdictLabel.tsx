import type { ReactNode } from 'react';
import { outcomeColours } from '@/constants/theme';
import { Txt } from './Txt';

export interface VerdictFacts {
  isCorrect: boolean;
  isRetry?: boolean;
  gaveUp?: boolean;
}

export function verdictName({ isCorrect, isRetry, gaveUp }: VerdictFacts): string {
  if (isCorrect) return isRetry ? 'Fixed' : 'Correct';
  return gaveUp ? 'The answer' : 'Not quite';
}

export function VerdictLabel(facts: VerdictFacts): ReactNode {
  return (
    <Txt testID="verdict" variant="label" colour={outcomeColours[facts.isCorrect ? 'right' : 'wrong'].text}>
      {verdictName(facts)}
    </Txt>
  );
}
