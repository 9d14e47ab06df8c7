import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, Icon, radius, sizes, spacing, Text, type ColorName } from '../../design';

interface ThreadNoticeProps {
  icon: LucideIcon;
  color: ColorName;
  message: string;
  action?: ReactNode;
}

export function ThreadNotice({ icon, color, message, action }: ThreadNoticeProps) {
  const styles = useStyles();
  return (
    <View style={styles.notice}>
      <Icon icon={icon} color={color} size={sizes.smallIcon} />
      <Text variant="meta" color="textSecondary" align="center">
        {message}
      </Text>
      {action}
    </View>
  );
}

export function DaySeparator({ label }: { label: string }) {
  const styles = useStyles();
  return (
    <View style={styles.day}>
      <Text role="heading" variant="metaStrong" color="textSecondary">
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  notice: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xxxl,
    paddingVertical: spacing.md,
  },
  day: {
    alignSelf: 'center',
    marginVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceVariant,
  },
}));
