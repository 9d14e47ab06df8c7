import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';

import { Icon, ListGroup, ListRow, Sheet } from '../design';

interface ChoiceRowProps<Value extends string> {
  icon: LucideIcon;
  title: string;
  labels: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
}

/** Shows the current value of a setting, and opens a sheet with every value in `labels`. */
export function ChoiceRow<Value extends string>({
  icon,
  title,
  labels,
  value,
  onChange,
}: ChoiceRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(selectedValue: Value): void {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        subtitle={labels[value]}
        chevron
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <ListGroup>
          {(Object.keys(labels) as Value[]).map(option => (
            <ListRow
              key={option}
              title={labels[option]}
              selected={option === value}
              trailing={option === value && <Icon icon={Check} color="primary" />}
              onPress={() => selectValue(option)}
            />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}
