import type { ReactNode } from 'react';
import { Button } from '@/src/components/Button';
import { Notice } from '@/src/components/Notice';
import { Txt } from '@/src/components/Txt';
import { keyboardSteps } from '@/src/device/keyboardSteps';

interface KeyboardHintProps {
  onClose: () => void;
}

/** Sits in the page, since a dialog would take the focus from the field. */
export function KeyboardHint({ onClose }: KeyboardHintProps): ReactNode {
  return (
    <Notice icon="language-outline" title="Add a Chinese keyboard">
      {keyboardSteps().map((step, at) => (
        <Txt key={step} soft>{`${at + 1}. ${step}`}</Txt>
      ))}
      <Button label="Got it" onPress={onClose} />
    </Notice>
  );
}
