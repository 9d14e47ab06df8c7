import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { createStyles } from './theme';
import { LIMITED_FONT_SCALE, spacing } from './tokens';

export interface HeaderProps {
  /** A string becomes the heading; an element replaces it. */
  title?: ReactNode;
  /** Shows the back button. Without it the title uses the large tab-screen style. */
  onBack?: () => void;
  actions?: ReactNode;
}

export function Header({ title, onBack, actions }: HeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.header, onBack && styles.withBackButton]}>
      {onBack && (
        <IconButton icon={ChevronLeft} color="text" label={t('common.back')} onPress={onBack} />
      )}
      <View style={styles.title}>
        {typeof title === 'string' ? (
          <Text
            role="heading"
            variant={onBack ? 'header' : 'title'}
            numberOfLines={onBack ? 2 : 1}
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          >
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const useStyles = createStyles(() => ({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingStart: spacing.gutter,
    paddingEnd: spacing.md,
    paddingVertical: spacing.xs,
  },
  withBackButton: { paddingStart: spacing.sm },
  title: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center' },
}));
