import { Switch } from 'react-native-paper';

import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'disabled'> {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

export function SwitchRow({ value, onValueChange, disabled, ...props }: SwitchRowProps) {
  return (
    <ListRow
      {...props}
      trailing={
        <Switch
          aria-label={props.title}
          value={value}
          disabled={disabled}
          onValueChange={onValueChange}
          hitSlop={12}
        />
      }
    />
  );
}
