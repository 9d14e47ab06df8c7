import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { Icon, sizes, spacing, Text, Touchable } from '../../design';

const LAYOUT_HEIGHT = 24;

interface InlineActionProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}

/** A compact text button whose touch area extends to the full target size. */
export function InlineAction({ icon, label, onPress }: InlineActionProps) {
  return (
    <Touchable onPress={onPress} style={styles.action}>
      <Icon icon={icon} color="primary" size={sizes.smallIcon} />
      <Text variant="metaStrong" color="primary">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: {
    minHeight: sizes.touchTarget,
    marginVertical: (LAYOUT_HEIGHT - sizes.touchTarget) / 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
