import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { colours, radii, shadows, space } from '@/constants/theme';
import { Txt } from './Txt';

const config: ToastConfig = {
  success: ({ text1, isVisible }) =>
    isVisible && (
      <View role="alert" aria-live="assertive" style={styles.toast}>
        <Txt variant="strong" colour={colours.onPrimary}>
          {text1}
        </Txt>
      </View>
    ),
};

/** Draws every toast, at the top so that the keyboard never covers it. */
export function ToastHost(): ReactNode {
  return <Toast config={config} topOffset={useSafeAreaInsets().top + space.sm} />;
}

const styles = StyleSheet.create({
  toast: {
    maxWidth: '92%',
    backgroundColor: colours.primary,
    borderRadius: radii.button,
    boxShadow: shadows.card,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
});
