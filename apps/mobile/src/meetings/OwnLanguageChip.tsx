import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, useIsNarrowWindow } from '../design';
import { LanguagePicker } from '../translation/LanguagePicker';
import { useLanguages } from '../translation/useLanguages';
import { useOwnLanguage } from './useOwnLanguage';

export function OwnLanguageChip() {
  const { t } = useTranslation();
  const { language, setLanguage } = useOwnLanguage();
  const name = useLanguages().getLanguageName(language);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isNarrow = useIsNarrowWindow();
  return (
    <>
      <Chip
        icon={Languages}
        trailingIcon={isNarrow ? undefined : ChevronDown}
        label={name}
        accessibilityLabel={`${t('calls.ownLanguage')}: ${name}`}
        onPress={() => setIsPickerOpen(true)}
      />
      <LanguagePicker
        visible={isPickerOpen}
        title={t('calls.ownLanguage')}
        selected={language}
        preferredCapability="speechIn"
        onSelect={setLanguage}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
