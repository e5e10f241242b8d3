import { Children, createContext, use, type ReactNode } from 'react';
import {
  Text as NativeText,
  useWindowDimensions,
  type TextProps as NativeTextProps,
} from 'react-native';

import type { ColorName } from '@/core/theme/colors';
import {
  getMaxFontScale,
  getTextStyle,
  splitByScript,
  type TextVariant,
} from '@/core/theme/typography';
import { useTheme } from '@/core/theme/useTheme';

/** The largest text scale in a subtree. One limit for all of its text preserves the hierarchy. */
export const MaxFontScaleContext = createContext(Infinity);

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  allowFontScaling = true,
  maxFontSizeMultiplier,
  style,
  children,
  ...textProps
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const plainText = Children.toArray(children)
    .filter((child) => typeof child === 'string')
    .join('');
  const maxScale = Math.min(
    maxFontSizeMultiplier ?? getMaxFontScale(variant, plainText),
    use(MaxFontScaleContext),
  );
  // Android limits the font size to `maxScale` but not the line height, so both are scaled here.
  const isScaleLimited = allowFontScaling && fontScale > maxScale;
  const textStyle = getTextStyle(variant, plainText, isScaleLimited ? maxScale : 1);
  const runs = typeof children === 'string' ? splitByScript(children) : [];

  return (
    <NativeText
      allowFontScaling={allowFontScaling && !isScaleLimited}
      maxFontSizeMultiplier={maxScale}
      style={[textStyle, { color: colors[color], textAlign: align }, style]}
      {...textProps}
    >
      {runs.length > 1 ? renderRuns(runs, variant) : children}
    </NativeText>
  );
}

function renderRuns(runs: string[], variant: TextVariant): ReactNode {
  return runs.map((run, index) => (
    <NativeText key={index} style={{ fontFamily: getTextStyle(variant, run).fontFamily }}>
      {run}
    </NativeText>
  ));
}
