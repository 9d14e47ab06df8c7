import { Span, Text } from '../design';
import type { TextProps } from '../design/Text';
import type { CaptionText } from './captions';

export function LiveText({ text, ...props }: Omit<TextProps, 'children'> & { text: CaptionText }) {
  return (
    <Text {...props}>
      {text.stable}
      {text.provisional !== '' && <Span color="textTertiary">{text.provisional}</Span>}
    </Text>
  );
}
