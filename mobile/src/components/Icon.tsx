import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { colours } from '../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  colour?: string;
}

/** Decorative: the control around an icon carries the label. */
export function Icon({ name, size = 22, colour = colours.text }: IconProps): ReactElement {
  return <Ionicons name={name} size={size} color={colour} aria-hidden />;
}
