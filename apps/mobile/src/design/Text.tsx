import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { getDirectionMark, getDirectionStyle } from './textDirection';
import { useTheme } from './theme';
import { fonts, LIMITED_FONT_SCALE, typography, type ColorName, type TextVariant } from './tokens';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** BCP 47 tag of the content. Sets the text direction and the screen reader's voice. */
  language?: string;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  language,
  style,
  children,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  const isHeadline = variant === 'display' || variant === 'title';
  const text = typeof children === 'string' ? children : undefined;
  return (
    <NativeText
      accessibilityLanguage={language}
      maxFontSizeMultiplier={isHeadline ? LIMITED_FONT_SCALE : undefined}
      style={[
        typography[variant],
        { color: colors[color] },
        getDirectionStyle(language, text),
        align && { textAlign: align },
        style,
      ]}
      {...props}
    >
      {getDirectionMark(language, text)}
      {children}
    </NativeText>
  );
}

interface SpanProps extends NativeTextProps {
  color?: ColorName;
  font?: keyof typeof fonts;
}

/** An inline run inside `Text`. It inherits every attribute that it does not set. */
export function Span({ color, font, style, ...props }: SpanProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      style={[color && { color: colors[color] }, font && { fontFamily: fonts[font] }, style]}
      {...props}
    />
  );
}
