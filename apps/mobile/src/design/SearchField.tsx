import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';
import { createStyles } from './theme';
import { radius, spacing } from './tokens';

interface SearchFieldProps extends InputProps {
  label: string;
  value: string;
  onChangeText: (value: string) => void;
}

export function SearchField({ label, value, onChangeText, ...props }: SearchFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <Icon icon={Search} color="textTertiary" size={18} />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
        {...props}
      />
      {value !== '' && (
        <IconButton icon={X} label={t('components.clearSearch')} onPress={() => onChangeText('')} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingStart: spacing.lg,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceVariant,
  },
  input: { flex: 1, minHeight: 48, paddingVertical: spacing.sm },
}));
