import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { IconButton, spacing } from '../design';

interface ScrollToNewestButtonProps {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Floats over the bottom corner of its parent, which holds a list. */
export function ScrollToNewestButton({ onPress, style }: ScrollToNewestButtonProps) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={ArrowDown}
      variant="tonal"
      label={t('components.scrollToNewest')}
      onPress={onPress}
      style={[styles.button, style]}
    />
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', end: spacing.gutter, bottom: spacing.sm },
});
