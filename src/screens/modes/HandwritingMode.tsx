import { useCallback, useState, type ReactNode } from 'react';
import { Button, IconButton } from '@/src/components/Button';
import { InkCanvas } from '@/src/components/InkCanvas';
import { Notice } from '@/src/components/Notice';
import { PinyinText } from '@/src/components/PinyinText';
import { AudioNote } from '@/src/components/PlayButtons';
import { layout, Row } from '@/src/components/Surface';
import { Txt } from '@/src/components/Txt';
import { verdictName } from '@/src/components/VerdictLabel';
import { loadRecogniser } from '@/src/device/handwritingModel';
import type { HandwritingRecogniser, Stroke } from '@/src/handwriting/recogniser';
import { useAsync } from '@/src/hooks/useAsync';
import { useClip } from '@/src/hooks/useClip';
import { useTurnState } from '@/src/hooks/useTurnState';
import { inScript } from '@/src/pinyin/word';
import {
  explainWriting,
  judgeCharacter,
  outcomeOfWriting,
  SKIPPED,
  type WrittenCharacter,
} from '@/src/session/writing';
import { ModeFrame, NextButton, SkipButton, type WordModeProps } from './ModeFrame';
import { PromptCard } from './PromptCard';
import { VerdictBar } from './VerdictBar';
import { WordFace } from './WordFace';

const MODEL_TROUBLE = {
  offline: 'Handwriting needs a connection once, to download its model. Connect and try again.',
  failed: 'The handwriting model could not be downloaded. Check your connection and try again.',
};

interface PadProps extends Pick<WordModeProps, 'turn'> {
  character: string;
  recogniser: HandwritingRecogniser;
  onDone: (written: WrittenCharacter) => void;
}

function Pad({ turn, character, recogniser, onDone }: PadProps): ReactNode {
  const [strokes, setStrokes] = useState<readonly Stroke[]>([]);
  const addStroke = useCallback((stroke: Stroke) => setStrokes((before) => [...before, stroke]), []);
  if (!recogniser.knows(character)) {
    return (
      <Notice title={`The recogniser has no template for ${character}.`}>
        <Button label="Skip this character" onPress={() => onDone(SKIPPED)} />
      </Notice>
    );
  }
  const isBlank = strokes.length === 0;
  return (
    <>
      <InkCanvas strokes={strokes} onStroke={addStroke} />
      <Row wrap>
        <IconButton
          label="Undo"
          icon="arrow-undo-outline"
          disabled={isBlank}
          onPress={() => setStrokes(strokes.slice(0, -1))}
        />
        <IconButton label="Clear" icon="trash-outline" disabled={isBlank} onPress={() => setStrokes([])} />
        <SkipButton turn={turn} />
        <Button
          kind="primary"
          label="Check"
          disabled={isBlank}
          onPress={() => onDone(judgeCharacter(character, recogniser.recognise(strokes)))}
          style={layout.grow}
        />
      </Row>
    </>
  );
}

export function HandwritingMode({ session, turn, word, script }: WordModeProps): ReactNode {
  const [model, retry] = useAsync(loadRecogniser);
  const [written, setWritten] = useTurnState<WrittenCharacter[]>(turn.key, []);
  const clip = useClip(word.audioFile);
  const hanzi = inScript(word, script);
  const characters = [...hanzi];

  function finishCharacter(character: WrittenCharacter): void {
    const all = [...written, character];
    if (all.length < characters.length) return setWritten(all);
    const answer = {
      input: all.map(({ read }) => read).join(''),
      outcome: outcomeOfWriting(all),
      wordIds: [word.id],
    };
    if (answer.outcome === 'skipped') return turn.recordAndGoOn(answer);
    turn.record(answer);
    clip.autoplay();
  }

  const verdict = turn.answer && { isCorrect: turn.answer.outcome === 'correct' };
  const slips = turn.answer ? explainWriting(hanzi, turn.answer.input).join(' ') : '';
  const isWriting = !verdict && typeof model === 'object';
  return (
    <ModeFrame
      session={session}
      wordId={word.id}
      announcement={verdict && `${verdictName(verdict)}. ${hanzi}. ${slips}`}
      // In the foot the canvas cannot be scrolled from under the finger.
      footer={
        verdict ? (
          <NextButton turn={turn} />
        ) : (
          isWriting && (
            <Pad
              key={`${turn.key}/${written.length}`}
              turn={turn}
              character={characters[written.length] ?? ''}
              recogniser={model}
              onDone={finishCharacter}
            />
          )
        )
      }
    >
      {verdict ? (
        <PromptCard>
          <VerdictBar verdict={verdict} clip={clip} />
          <WordFace word={word} script={script} showPinyin showMeaning />
          {slips !== '' && <Txt centred>{slips}</Txt>}
          <AudioNote clip={clip} />
        </PromptCard>
      ) : (
        <PromptCard compact>
          <Txt variant="label" centred>{`Write character ${written.length + 1} of ${characters.length}`}</Txt>
          <PinyinText centred word={word} />
          <Txt soft centred>
            {word.meaning}
          </Txt>
        </PromptCard>
      )}
      {!verdict && model === undefined && (
        <Notice icon="hourglass-outline" title="Getting the handwriting model…" />
      )}
      {!verdict && typeof model === 'string' && (
        <Notice icon="cloud-offline-outline" title={MODEL_TROUBLE[model]}>
          <Button kind="primary" label="Try again" onPress={retry} />
        </Notice>
      )}
    </ModeFrame>
  );
}
