import type { ReactNode } from 'react';
import { Button } from '@/src/components/Button';
import { AudioNote, PlayButtons } from '@/src/components/PlayButtons';
import { Txt } from '@/src/components/Txt';
import type { ClipControls } from '@/src/hooks/useClip';
import { ListenHint } from '../ListenHint';
import { SkipButton, type WordModeProps } from '../ModeFrame';
import { PromptCard } from '../PromptCard';
import { WordFace } from '../WordFace';

interface PinyinPromptProps extends WordModeProps {
  /** Why the meaning has been shown, if it has. */
  askedAgain: string;
  clip: ClipControls;
  compact: boolean;
  onGiveUp: () => void;
}

export function PinyinPrompt({
  session: { setup },
  turn,
  word,
  script,
  askedAgain,
  clip,
  compact,
  onGiveUp,
}: PinyinPromptProps): ReactNode {
  const byEar = setup.mode === 'dictation';
  return (
    <PromptCard compact={compact}>
      {byEar ? (
        <>
          <Txt variant="label" centred>
            Listen and type the pinyin
          </Txt>
          <PlayButtons withSlow label="Replay" clip={clip} />
          {(setup.showTranslation || clip.isMissing) && (
            <Txt soft centred>
              {word.meaning}
            </Txt>
          )}
          <AudioNote clip={clip} voice={word.voice === 'synthetic' ? word.voice : undefined} />
          {!compact && !clip.isMissing && <ListenHint />}
        </>
      ) : (
        <WordFace
          word={word}
          script={script}
          compact={compact}
          showPinyin={setup.showPinyin}
          showMeaning={setup.showTranslation || askedAgain !== ''}
        />
      )}
      {askedAgain !== '' && (
        <Txt variant="small" centred>
          {askedAgain}
        </Txt>
      )}
      {byEar && clip.isMissing ? (
        <SkipButton turn={turn} />
      ) : (
        <Button kind="quiet" label="I don’t know" onPress={onGiveUp} />
      )}
    </PromptCard>
  );
}
