import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from './Button';
import { IconTile } from './Icon';
import { Text } from './Text';
import { createStyles } from './theme';
import { spacing, type Tone } from './tokens';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, tone, action, children }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={64} />
      <View style={styles.text}>
        <Text role="heading" variant="header" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button variant="tonal" label={action.label} onPress={action.onPress} />}
      {children}
    </View>
  );
}

interface ErrorStateProps {
  title?: string;
  message: string;
  onRetry?: () => void;
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={CircleAlert}
      tone="error"
      title={title ?? t('components.errorTitle')}
      message={message}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
    />
  );
}

const useStyles = createStyles(() => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xxl,
  },
  text: { maxWidth: 300, gap: spacing.xs },
}));
