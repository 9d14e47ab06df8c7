import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { Icon, sizes, Touchable } from '../design';

interface ReplyActionProps {
  icon: LucideIcon;
  label: string;
  disabled?: boolean;
  onPress: () => void;
}

/** A small icon with a full-size touch target. */
export function ReplyAction({ icon, label, disabled, onPress }: ReplyActionProps) {
  return (
    <Touchable aria-label={label} disabled={disabled} onPress={() => onPress()} style={styles.box}>
      <Icon icon={icon} color="textTertiary" size={sizes.smallIcon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
