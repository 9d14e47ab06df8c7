import { FlashList } from '@shopify/flash-list';
import Check from 'lucide-react-native/icons/check';
import { StyleSheet } from 'react-native';

import { Icon, ListRow, Sheet, spacing, type ListRowProps } from '../../design';

interface ChoiceSheetProps<Value> {
  title: string;
  choices: ({ value: Value } & Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'leading'>)[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

export function ChoiceSheet<Value>({
  title,
  choices,
  selectedValue,
  onSelect,
  onClose,
}: ChoiceSheetProps<Value>) {
  return (
    <Sheet visible scroll={false} title={title} onClose={onClose}>
      <FlashList
        data={choices}
        contentContainerStyle={styles.list}
        renderItem={({ item: { value, ...rowProps } }) => (
          <ListRow
            {...rowProps}
            selected={value === selectedValue}
            trailing={value === selectedValue && <Icon icon={Check} color="primary" />}
            onPress={() => onSelect(value)}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { paddingHorizontal: spacing.gutter } });
