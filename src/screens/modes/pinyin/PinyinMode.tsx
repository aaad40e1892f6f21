import { useCallback, type ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';
import { verdictName, type VerdictFacts } from '@/src/components/VerdictLabel';
import { wordById } from '@/src/data/words';
import { useClip, usePreload, usePromptAudio } from '@/src/hooks/useClip';
import { useCompact } from '@/src/hooks/useCompact';
import { useRehearsal } from '@/src/hooks/useRehearsal';
import { useTurnState } from '@/src/hooks/useTurnState';
import { useTypedAnswer, type Attempt } from '@/src/hooks/useTypedAnswer';
import { speakGrade } from '@/src/pinyin/explain';
import { gradePinyin, readsLookalike, type PinyinGrade } from '@/src/pinyin/gradePinyin';
import { markReading } from '@/src/pinyin/syllable';
import { ModeFrame, type WordModeProps } from '../ModeFrame';
import { PinyinCard } from './PinyinCard';
import { PinyinEntry } from './PinyinEntry';

/** Basic Practice and Dictation: the same typing, prompted by sight or by ear. */
export function PinyinMode({ session, turn, word, script }: WordModeProps): ReactNode {
  const { mode, showPinyin, showTranslation } = session.setup;
  const byEar = mode === 'dictation';
  const { compact, onLayout } = useCompact();
  const clip = useClip(word.audioFile);
  usePreload(wordById(session.itemIds[session.index + 1] ?? '')?.audioFile);
  usePromptAudio(byEar ? word.audioFile : undefined, turn.key);

  // With only the characters to go by, the reading of their other word is no mistake: the meaning is shown first.
  const [askedAgain, setAskedAgain] = useTurnState(turn.key, '');
  const isAmbiguous = !byEar && !showPinyin && !showTranslation && !askedAgain && !turn.answer;
  const grade = useCallback(
    (input: string): PinyinGrade => {
      const result = gradePinyin(input, word);
      return isAmbiguous && readsLookalike(result, word, script)
        ? { ...result, verdict: 'unanswered' }
        : result;
    },
    [word, script, isAmbiguous],
  );
  const typing = useTypedAnswer(turn, grade, () => [word.id]);
  const { attempt, refused, isRetry } = typing;

  // The field can be a frame behind the card, and must still act on the latest try.
  const submit = useLatestCallback((text: string): PinyinGrade | undefined => {
    const result = typing.submit(text);
    if (result?.verdict !== 'unanswered') {
      if (result) clip.autoplay();
    } else if (result.otherWord) {
      setAskedAgain(
        `${markReading(result.otherWord.reading)} means “${result.otherWord.meaning}”. Type the reading for this meaning.`,
      );
    } else if (byEar && text === '') clip.play();
    return result;
  });

  function giveUp(): void {
    if (typing.giveUp()) clip.autoplay();
  }

  const verdictOn = (tried: Attempt<PinyinGrade>): VerdictFacts => ({
    isCorrect: tried.grade.verdict === 'correct',
    isRetry,
    gaveUp: tried.input === '',
  });
  const cardFor = (tried: Attempt<PinyinGrade> | undefined): ReactNode => (
    <PinyinCard
      session={session}
      turn={turn}
      word={word}
      script={script}
      attempt={tried}
      verdict={tried && verdictOn(tried)}
      askedAgain={askedAgain}
      clip={clip}
      compact={compact}
      onGiveUp={giveUp}
    />
  );
  useRehearsal((input) => cardFor({ input, grade: grade(input) }), word.pinyinNumbered);

  const spokenVerdict =
    attempt && `${verdictName(verdictOn(attempt))}. ${speakGrade(attempt.grade, word, attempt.input)}`;
  return (
    <ModeFrame
      session={session}
      wordId={word.id}
      compact={compact}
      onLayout={onLayout}
      announcement={refused?.refusal ?? spokenVerdict ?? (askedAgain && `${askedAgain} ${word.meaning}`)}
      footer={
        <PinyinEntry
          turn={turn}
          typing={typing}
          onSubmit={submit}
          clip={byEar || attempt ? clip : undefined}
          guide={!byEar && showPinyin ? word.pinyinMarked : undefined}
          compact={compact}
        />
      }
    >
      {cardFor(attempt)}
    </ModeFrame>
  );
}
