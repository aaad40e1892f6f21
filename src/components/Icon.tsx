import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { colours, sizes } from '@/constants/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  colour?: string;
}

/** Decoration only: whatever holds it carries the name. */
export function Icon({ name, size = sizes.icon, colour = colours.text }: IconProps): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={colour} />;
}
