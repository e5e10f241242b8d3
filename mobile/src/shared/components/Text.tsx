import { Children, type ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '@/core/theme/colors';
import { getMaxFontScale, getTextStyle, type TextVariant } from '@/core/theme/typography';
import { useTheme } from '@/core/theme/useTheme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  children,
  ...textProps
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const plainText = Children.toArray(children)
    .filter((child) => typeof child === 'string')
    .join('');

  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[getTextStyle(variant, plainText), { color: colors[color], textAlign: align }, style]}
      {...textProps}
    >
      {children}
    </NativeText>
  );
}
