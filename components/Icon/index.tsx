import Feather from '@expo/vector-icons/Feather';
import type { ComponentProps } from 'react';

import type { ColorName } from '@/constants/colors';
import { useTheme } from '@/context/ThemeContext';

export type IconName = ComponentProps<typeof Feather>['name'];

export interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or row around an icon carries its label. */
export function Icon({ name, size = 20, color = 'text' }: IconProps) {
  const { colors } = useTheme();
  return <Feather name={name} size={size} color={colors[color]} aria-hidden />;
}
