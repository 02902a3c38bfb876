import { Text, type TextProps } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { getTypeStyle, MAX_TEXT_SCALE, type TypeVariant } from '@/constants/typography';
import { useTheme } from '@/context/ThemeContext';

export interface AppTextProps extends TextProps {
  variant?: TypeVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Gives every digit the same width, for figures that change or line up. */
  tabular?: boolean;
  /** Limits the text scale, for text in a box of fixed size. */
  maxScale?: number;
}

export function AppText(props: AppTextProps) {
  const { variant = 'body', color = 'text', align, tabular, maxScale, style, ...textProps } = props;
  const { colors, textScale } = useTheme();
  const type = getTypeStyle(variant);
  const scale = Math.min(textScale, maxScale ?? type.maxScale ?? MAX_TEXT_SCALE);

  return (
    <Text
      // `textScale` already includes the system's text size.
      allowFontScaling={false}
      style={[
        {
          fontFamily: type.fontFamily,
          fontSize: type.fontSize * scale,
          lineHeight: type.lineHeight * scale,
          color: colors[color],
          textAlign: align,
        },
        tabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...textProps}
    />
  );
}
