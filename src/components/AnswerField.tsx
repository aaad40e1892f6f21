import type { ReactNode } from 'react';
import type { TextInputKeyPressEvent } from 'react-native';
import type { ClipControls } from '@/src/hooks/useClip';
import { Field, type FieldProps } from './Field';

interface AnswerFieldProps extends FieldProps {
  onEnter: (text: string) => void;
  /** What the up and down arrows replay. */
  clip?: ClipControls;
}

/** A field that keeps the keyboard up for a whole session. */
export function AnswerField({ onEnter, clip, ...rest }: AnswerFieldProps): ReactNode {
  function onKeyPress(event: TextInputKeyPressEvent): void {
    const { key, repeat, isComposing } = event.nativeEvent;
    // While a Chinese keyboard is composing, the arrows move through its candidates.
    const replay = isComposing
      ? undefined
      : key === 'ArrowUp'
        ? clip?.play
        : key === 'ArrowDown'
          ? clip?.playSlowly
          : undefined;
    if (replay || (key === 'Enter' && repeat)) event.preventDefault();
    if (!repeat) replay?.();
  }

  return (
    <Field
      autoFocus
      autoCapitalize="none"
      enterKeyHint="go"
      submitBehavior="submit"
      // react-native-web reads only this older name for the same thing.
      blurOnSubmit={false}
      // Unlike onKeyPress, this is not called for the Enter that picks a candidate.
      onSubmitEditing={({ nativeEvent }) => onEnter(nativeEvent.text)}
      onKeyPress={onKeyPress}
      {...rest}
    />
  );
}
