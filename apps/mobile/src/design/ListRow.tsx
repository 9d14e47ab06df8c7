import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, IconTile } from './Icon';
import { Text } from './Text';
import { createStyles } from './theme';
import { LIMITED_FONT_SCALE, spacing, type Tone } from './tokens';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  /** The icon's tone. `error` also colours the title, for a destructive row. */
  tone?: Tone;
  leading?: ReactNode;
  /** Short text at the end of the row, such as a time or the current setting. */
  value?: string;
  trailing?: ReactNode;
  chevron?: boolean;
  /** Line limit for the title and the subtitle. By default both wrap. */
  numberOfLines?: number;
  selected?: boolean;
  disabled?: boolean;
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  value,
  trailing,
  chevron = false,
  numberOfLines,
  selected,
  disabled,
  onPress,
  accessibilityLabel,
  style,
}: ListRowProps) {
  const styles = useStyles();
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <View style={styles.text}>
        <Text
          variant="bodyStrong"
          color={tone === 'error' ? 'error' : 'text'}
          align="left"
          numberOfLines={numberOfLines}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="meta" color="textTertiary" align="left" numberOfLines={numberOfLines}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text
          variant="meta"
          color="textTertiary"
          align="right"
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          style={styles.value}
        >
          {value}
        </Text>
      ) : null}
      {trailing}
      {chevron && <Icon icon={ChevronRight} color="textTertiary" size={18} />}
    </>
  );

  if (!onPress) {
    return <View style={[styles.row, style]}>{content}</View>;
  }
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-selected={selected}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.row, style]}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createStyles(() => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  text: { flex: 1, gap: 1 },
  value: { maxWidth: '45%' },
}));
