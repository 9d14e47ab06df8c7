import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, IconButton, Input, spacing, Text } from '../design';
import { countCharacters } from '../translation/textLimits';

/** The height of a one-line composer, and the size of the buttons beside it. */
export const COMPOSER_HEIGHT = 48;

const MAX_INPUT_HEIGHT = 140;

interface ComposerProps {
  label: string;
  placeholder?: string;
  /** BCP 47 tag of the text; sets its direction. */
  language?: string;
  value: string;
  /** Longer text is kept, with an error, and cannot be sent. */
  maxLength: number;
  onChangeText: (text: string) => void;
  sendLabel: string;
  onSend: () => void;
  isSending?: boolean;
  isSendDisabled?: boolean;
  isSendHidden?: boolean;
  /** Shown inside the field, after the input. */
  accessory?: ReactNode;
  /** Replaces the input and `accessory`, as a recording indicator does. */
  status?: ReactNode;
  /** Shown after the send button. */
  actions?: ReactNode;
}

/** A growing text input with a send button. */
export function Composer({
  label,
  placeholder = label,
  language,
  value,
  maxLength,
  onChangeText,
  sendLabel,
  onSend,
  isSending = false,
  isSendDisabled = false,
  isSendHidden = false,
  accessory,
  status,
  actions,
}: ComposerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const length = countCharacters(value.trim());
  const isTooLong = length > maxLength;

  return (
    <View style={styles.composer}>
      {isTooLong && (
        <Text role="alert" variant="meta" color="error">
          {t('components.tooLong', { count: length - maxLength, limit: maxLength })}
        </Text>
      )}
      <View style={styles.row}>
        {status ? (
          <View style={[styles.field, styles.status]}>{status}</View>
        ) : (
          <View style={[styles.field, isTooLong && styles.invalid]}>
            <Input
              multiline
              aria-label={label}
              placeholder={placeholder}
              language={language}
              value={value}
              onChangeText={onChangeText}
              style={[styles.input, !accessory && styles.inputWithoutAccessory]}
            />
            {accessory}
          </View>
        )}
        {!isSendHidden && (
          <IconButton
            icon={ArrowUp}
            variant="primary"
            size={COMPOSER_HEIGHT}
            label={sendLabel}
            loading={isSending}
            disabled={isSendDisabled || length === 0 || isTooLong}
            onPress={onSend}
          />
        )}
        {actions}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  composer: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  field: {
    flex: 1,
    minHeight: COMPOSER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    borderWidth: 1,
    borderRadius: COMPOSER_HEIGHT / 2,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.error },
  status: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderColor: colors.primary,
  },
  input: { flex: 1, maxHeight: MAX_INPUT_HEIGHT, paddingStart: spacing.lg, paddingVertical: 11 },
  inputWithoutAccessory: { paddingEnd: spacing.lg },
}));
