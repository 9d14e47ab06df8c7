import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { createStyles, Input, radius, spacing, Text } from '../design';
import { CODE_LENGTH, normalizeCode } from './signInInput';

interface CodeFieldProps {
  code: string;
  error: string | null;
  onChange: (code: string) => void;
}

/** One transparent input over the digit cells, so that paste and autofill work. */
export function CodeField({ code, error, onChange }: CodeFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  function changeText(text: string): void {
    // Typing or pasting after a complete code starts a new one.
    const isAppended = code.length === CODE_LENGTH && text.startsWith(code);
    onChange(normalizeCode(isAppended ? text.slice(CODE_LENGTH) : text));
  }

  return (
    <View style={styles.field}>
      <View>
        <View aria-hidden style={styles.cells}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.cell,
                index === code.length && styles.activeCell,
                error !== null && styles.invalidCell,
              ]}
            >
              <Text variant="translationLarge" maxFontSizeMultiplier={1.4}>
                {code[index]}
              </Text>
            </View>
          ))}
        </View>
        <Input
          autoFocus
          caretHidden
          aria-label={t('auth.code.label')}
          autoComplete="one-time-code"
          inputMode="numeric"
          selectionColor="transparent"
          value={code}
          onChangeText={changeText}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      {error && (
        <Text role="alert" variant="meta" color="error">
          {error}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: { gap: spacing.sm },
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  activeCell: { borderColor: colors.primary },
  invalidCell: { borderColor: colors.error },
  // iOS sends no touches to a view whose opacity is below 0.01.
  input: { color: 'transparent', opacity: 0.02 },
}));
