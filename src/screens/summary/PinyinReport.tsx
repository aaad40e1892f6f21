import type { ReactNode } from 'react';
import { Section } from '@/src/components/Screen';
import { Card } from '@/src/components/Surface';
import { wordById } from '@/src/data/words';
import { gradePinyin } from '@/src/pinyin/gradePinyin';
import { toneName } from '@/src/pinyin/syllable';
import type { Answer } from '@/src/session/session';
import { perMinute, syllablesTyped, toneMixUps } from '@/src/session/summary';
import { StatLine } from './Stat';

interface PinyinReportProps {
  answers: readonly Answer[];
}

export function PinyinReport({ answers }: PinyinReportProps): ReactNode {
  const grades = answers.flatMap(({ itemId, input }) => {
    const word = wordById(itemId);
    return word ? [gradePinyin(input, word)] : [];
  });
  return (
    <Section label="Your typing">
      <Card>
        <StatLine label="Syllables a minute" value={perMinute(syllablesTyped(grades), answers)} />
        {toneMixUps(grades).map(({ expected, typed, count }) => (
          <StatLine
            key={`${expected}${typed}`}
            label={`You typed ${toneName(typed)} for ${toneName(expected)}`}
            value={count}
          />
        ))}
      </Card>
    </Section>
  );
}
