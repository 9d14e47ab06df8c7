import Globe from 'lucide-react-native/icons/globe';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../design';
import { useAppearancePreference, useInterfaceLanguagePreference } from '../state/preferences';
import { ChoiceRow } from './ChoiceRow';

// Each language keeps its own name, so that its speakers find it in any interface language.
const INTERFACE_LANGUAGE_NAMES = { en: 'English', es: 'Español' };

export function AppPreferences() {
  const { t } = useTranslation();
  const [appearance, setAppearance] = useAppearancePreference();
  const [interfaceLanguage, setInterfaceLanguage] = useInterfaceLanguagePreference();
  return (
    <ListGroup>
      <ChoiceRow
        icon={SunMoon}
        title={t('settings.appearance.title')}
        labels={{
          system: t('settings.system'),
          light: t('settings.appearance.light'),
          dark: t('settings.appearance.dark'),
        }}
        value={appearance}
        onChange={setAppearance}
      />
      <ChoiceRow
        icon={Globe}
        title={t('settings.interfaceLanguage')}
        labels={{ system: t('settings.system'), ...INTERFACE_LANGUAGE_NAMES }}
        value={interfaceLanguage}
        onChange={setInterfaceLanguage}
      />
    </ListGroup>
  );
}
