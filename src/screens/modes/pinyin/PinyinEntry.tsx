import { useEffectEvent, useLayoutEffect, useRef, type ReactNode } from 'react';
import { Platform, StyleSheet, type TextInput } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { sizes } from '@/constants/theme';
import { AnswerField } from '@/src/components/AnswerField';
import { Button } from '@/src/components/Button';
import { layout, Row } from '@/src/components/Surface';
import { ToneRow } from '@/src/components/ToneRow';
import type { ClipControls } from '@/src/hooks/useClip';
import { useAppSelector } from '@/src/hooks/useStore';
import type { Turn } from '@/src/hooks/useTurn';
import { useTurnState } from '@/src/hooks/useTurnState';
import type { Attempt, TypedAnswer } from '@/src/hooks/useTypedAnswer';
import type { PinyinGrade } from '@/src/pinyin/gradePinyin';
import { applyTone, applyUmlaut, previewMarks, type FieldState } from '@/src/pinyin/toneRow';
import { FieldNote } from '../FieldNote';

/** Android has no Latin keyboard as such; its visible-password one is Latin and makes no suggestions. */
const LATIN_KEYBOARD = Platform.select({ ios: 'ascii-capable', android: 'visible-password' } as const);

interface PinyinEntryProps {
  turn: Turn;
  typing: TypedAnswer<PinyinGrade>;
  onSubmit: (text: string) => PinyinGrade | undefined;
  clip: ClipControls | undefined;
  /** The pinyin to type over. */
  guide: string | undefined;
  compact: boolean;
}

interface Entry {
  text: string;
  /** Set only when the app, not the learner, moves the caret. */
  selection?: { start: number; end: number };
}

function selectAll(field: TextInput | null, text: string): void {
  if (Platform.OS === 'web') field?.select();
  else field?.setSelection(0, text.length);
}

export function PinyinEntry({ turn, typing, onSubmit, clip, guide, compact }: PinyinEntryProps): ReactNode {
  const toneInput = useAppSelector((state) => state.settings.toneInput);
  const [{ text, selection }, setEntry] = useTurnState<Entry>(turn.key, { text: turn.answer?.input ?? '' });
  const field = useRef<TextInput>(null);
  const reportedCaret = useRef(Infinity);

  function type(entry: Entry): void {
    typing.clearRefusal();
    setEntry(entry);
  }

  // Keeps its identity, so that the tone row is not drawn again on every key.
  const edit = useLatestCallback((change: (state: FieldState) => FieldState): void => {
    const caret = Math.min(text.length, field.current?.selectionEnd ?? reportedCaret.current);
    const edited = change({ text, caret });
    reportedCaret.current = edited.caret;
    type({ text: edited.text, selection: { start: edited.caret, end: edited.caret } });
    field.current?.focus();
  });

  function submit(typed: string): void {
    const grade = onSubmit(typed);
    field.current?.focus();
    if (grade?.verdict === 'unanswered' && grade.otherWord) setEntry({ text: '' });
  }

  // Selected, a wrong answer can be typed over at once.
  const selectIfWrong = useEffectEvent(({ input, grade }: Attempt<PinyinGrade>) => {
    if (grade.verdict === 'wrong' && input === text) selectAll(field.current, text);
  });
  useLayoutEffect(() => {
    if (typing.attempt) selectIfWrong(typing.attempt);
  }, [typing.attempt]);

  const goesOn = typing.wouldGoOn(text);
  const mayRetype = goesOn && typing.attempt?.grade.verdict !== 'correct';
  return (
    <>
      <FieldNote
        refusal={typing.refused?.refusal}
        text={mayRetype ? 'You can retype it. The first try counts.' : previewMarks(text)}
      />
      <Row>
        <AnswerField
          ref={field}
          label="Pinyin"
          lang="en"
          placeholder={guide ?? 'Pinyin, with tones'}
          value={text}
          selection={selection}
          onChangeText={(typed) => type({ text: typed })}
          onSelectionChange={({ nativeEvent }) => {
            reportedCaret.current = nativeEvent.selection.end;
            if (selection && Platform.OS !== 'web') setEntry({ text });
          }}
          onEnter={submit}
          clip={clip}
          keyboardType={LATIN_KEYBOARD}
          autoCorrect={false}
          autoComplete="off"
          spellCheck={false}
          style={[layout.fill, compact && styles.low]}
        />
        <Button
          kind="primary"
          label={goesOn ? 'Next' : 'Check'}
          onPress={() => submit(text)}
          style={[styles.submit, compact && styles.low]}
        />
      </Row>
      <ToneRow
        onTone={(tone) => edit((state) => applyTone(state, tone, toneInput))}
        onUmlaut={() => edit(applyUmlaut)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  submit: { minWidth: 2 * sizes.touch },
  low: { minHeight: sizes.touch },
});
