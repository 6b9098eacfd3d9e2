import type { ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import {
  type ColorName,
  FONT_FAMILIES,
  type FontWeight,
  TEXT_STYLES,
  type TextVariant,
} from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { hasChineseCharacters } from '@/lib/domain/text';

export interface TextProps extends NativeTextProps {
  children: string | number;
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  /** Gives digits equal widths, so that a changing number does not shift. */
  isTabular?: boolean;
}

/** Inter has no Chinese glyphs and its fallback loses the weight, so Chinese uses the system font. */
export function getFontStyle(weight: FontWeight, isChinese: boolean): TextStyle {
  return isChinese ? { fontWeight: weight } : { fontFamily: FONT_FAMILIES[weight] };
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  isTabular = false,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const { weight, maxScale, ...metrics } = TEXT_STYLES[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      style={[
        metrics,
        getFontStyle(weight, hasChineseCharacters(String(props.children))),
        { color: colors[color], textAlign: align },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...props}
    />
  );
}
