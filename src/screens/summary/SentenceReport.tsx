import type { ReactNode } from 'react';
import { DiffView } from '@/src/components/DiffView';
import { Section } from '@/src/components/Screen';
import { Card } from '@/src/components/Surface';
import { Txt } from '@/src/components/Txt';
import { SLIP_NAMES } from '@/src/composition/explain';
import { plainCells, reviewerOf } from '@/src/composition/review';
import { sentenceById } from '@/src/data/sentences';
import type { Script } from '@/src/pinyin/word';
import { reviewOptionsOf } from '@/src/session/reviewOptions';
import type { Session } from '@/src/session/session';
import { charactersTyped, kindsOfSlip, perMinute } from '@/src/session/summary';
import { StatLine } from './Stat';

interface SentenceReportProps {
  session: Session;
  script: Script;
}

export function SentenceReport({ session, script }: SentenceReportProps): ReactNode {
  const options = reviewOptionsOf(session, script);
  const missed = session.answers.flatMap(({ itemId, input, outcome }) => {
    const sentence = outcome === 'wrong' ? sentenceById(itemId) : undefined;
    return sentence ? [{ sentence, review: reviewerOf(sentence, options)(input) }] : [];
  });
  return (
    <>
      <Section label="Your typing">
        <Card>
          <StatLine
            label="Characters a minute"
            value={perMinute(charactersTyped(session.answers), session.answers)}
          />
          {kindsOfSlip(missed.map(({ review }) => review)).map(({ kind, count }) => (
            <StatLine key={kind} label={SLIP_NAMES[kind]} value={count} />
          ))}
        </Card>
      </Section>
      {missed.length > 0 && (
        <Section label="Missed sentences">
          {missed.map(({ sentence, review }) => (
            <Card key={sentence.id}>
              <DiffView
                compact
                script={review.script}
                cells={review.verdict === 'unanswered' ? plainCells(review.wording, options) : review.cells}
              />
              <Txt variant="small" soft centred>
                {sentence.english}
              </Txt>
            </Card>
          ))}
        </Section>
      )}
    </>
  );
}
