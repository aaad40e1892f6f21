import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, KeyboardProvider } from 'react-native-keyboard-controller';
import { layout } from './Surface';

export function KeyboardRoot({ children }: PropsWithChildren): ReactNode {
  return <KeyboardProvider>{children}</KeyboardProvider>;
}

/** Takes the space that the keyboard leaves. */
export function KeyboardArea({ children }: PropsWithChildren): ReactNode {
  return (
    <KeyboardAvoidingView behavior="padding" style={layout.fill}>
      {children}
    </KeyboardAvoidingView>
  );
}
