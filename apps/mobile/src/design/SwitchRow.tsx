import { Switch } from 'react-native-paper';

import { ListRow, type ListRowProps } from './ListRow';
import { useTheme } from './theme';
import { lightColors, opacity } from './tokens';

const THUMB_COLOR = lightColors.surface;

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'disabled'> {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

export function SwitchRow({ value, onValueChange, disabled, ...props }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <ListRow
      {...props}
      trailing={
        <Switch
          aria-label={props.title}
          value={value}
          disabled={disabled}
          onValueChange={onValueChange}
          color={THUMB_COLOR}
          thumbColor={THUMB_COLOR}
          trackColor={{ true: colors.primary, false: colors.textTertiary }}
          hitSlop={12}
          style={disabled && { opacity: opacity.disabled }}
        />
      }
    />
  );
}
