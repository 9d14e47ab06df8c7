import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Input, type InputProps } from './Input';
import { Text } from './Text';
import { createStyles } from './theme';
import { radius, sizes, spacing } from './tokens';

interface TextFieldProps extends InputProps {
  label: string;
  /** Shows `label` as the placeholder instead of above the field. */
  hideLabel?: boolean;
  hint?: string;
  error?: string | null;
  trailing?: ReactNode;
}

export function TextField({
  label,
  hideLabel = false,
  hint,
  error,
  trailing,
  onFocus,
  onBlur,
  style,
  ...props
}: TextFieldProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={styles.field}>
      {!hideLabel && (
        <Text variant="metaStrong" color="textSecondary" aria-hidden>
          {label}
        </Text>
      )}
      <View style={[styles.frame, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        <Input
          aria-label={label}
          placeholder={hideLabel ? label : undefined}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, style]}
          {...props}
        />
        {trailing}
      </View>
      {error ? (
        <Text role="alert" variant="meta" color="error">
          {error}
        </Text>
      ) : null}
      {!error && hint ? (
        <Text variant="meta" color="textTertiary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: { gap: spacing.sm },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  input: {
    flex: 1,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
}));
