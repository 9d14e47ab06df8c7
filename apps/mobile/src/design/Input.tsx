import { use, type Ref } from 'react';
import { TextInput, type TextInputInstance, type TextInputProps } from 'react-native';

import { ActivityContext } from './screenLock';
import { getDirectionStyle } from './textDirection';
import { createStyles, useTheme } from './theme';
import { typography, type TextVariant } from './tokens';

export interface InputProps extends TextInputProps {
  variant?: TextVariant;
  /** BCP 47 tag of the content; sets the text direction. */
  language?: string;
  ref?: Ref<TextInputInstance>;
}

/** A themed `TextInput` with no frame, for use inside a panel or a composer. */
export function Input({ variant = 'body', language, style, onChangeText, ...props }: InputProps) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const recordActivity = use(ActivityContext);
  return (
    <TextInput
      placeholderTextColor={colors.textTertiary}
      cursorColor={colors.primary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      style={[typography[variant], styles.input, getDirectionStyle(language, props.value), style]}
      onChangeText={text => {
        recordActivity();
        onChangeText?.(text);
      }}
      {...props}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  input: { minWidth: 0, padding: 0, color: colors.text, outlineStyle: 'solid', outlineWidth: 0 },
}));
