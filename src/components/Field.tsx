import type { ReactNode, Ref } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { colours, fonts, radii, sizes, space } from '@/constants/theme';

export interface FieldProps extends TextInputProps {
  label: string;
  ref?: Ref<TextInput>;
}

export function Field({ label, style, ...rest }: FieldProps): ReactNode {
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colours.softText}
      maxFontSizeMultiplier={1.5}
      {...rest}
      style={[styles.field, style]}
    />
  );
}

const styles = StyleSheet.create({
  field: {
    // A phone always has a Chinese font to fall back on; a computer may not.
    fontFamily:
      Platform.OS === 'web' ? `${fonts.regular}, ${fonts.simplified}, ${fonts.traditional}` : fonts.regular,
    fontSize: 18,
    color: colours.text,
    backgroundColor: colours.card,
    borderColor: colours.outline,
    borderWidth: sizes.line,
    borderRadius: radii.button,
    minHeight: sizes.button,
    minWidth: 0,
    paddingHorizontal: space.md,
    paddingVertical: 0,
    outlineColor: colours.primary,
  },
});
