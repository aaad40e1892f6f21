import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Txt } from '@/src/components/Txt';

/** Phones do not report arrow keys to a text field, so there the key is Enter. */
export function ListenHint(): ReactNode {
  return (
    <Txt variant="small" soft centred>
      {Platform.OS === 'web'
        ? 'Keys: ↑ plays it again, ↓ plays it slowly.'
        : 'Enter on an empty field plays it again.'}
    </Txt>
  );
}
