import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';

import { ListRow, type ListRowProps } from '../design';
import { LanguagePicker, type LanguageChoicesProps } from './LanguagePicker';

interface LanguageSettingRowProps extends Omit<ListRowProps, 'onPress'> {
  picker: LanguageChoicesProps;
}

/** A list row that opens the language picker under the same title. */
export function LanguageSettingRow({ picker, ...rowProps }: LanguageSettingRowProps) {
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  return (
    <>
      <ListRow chevron icon={Languages} {...rowProps} onPress={() => setIsPickerVisible(true)} />
      <LanguagePicker
        {...picker}
        visible={isPickerVisible}
        title={rowProps.title}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
