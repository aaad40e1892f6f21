import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import { colours, sizes } from '@/constants/theme';
import { textColour } from './textColour';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  small?: boolean;
  colour?: string;
}

/** Decoration only: whatever holds it carries the name. Its font is loaded before the first screen. */
export function Icon({ name, small, colour = colours.text }: IconProps): ReactNode {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.icon, small && styles.small, textColour(colour)]}
    >
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
}

const styles = StyleSheet.create({
  icon: { fontFamily: Ionicons.getFontFamily(), fontSize: sizes.icon, userSelect: 'none' },
  small: { fontSize: sizes.smallIcon },
});
