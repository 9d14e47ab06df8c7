import { useTranslation } from 'react-i18next';

import { useIsHealthcare } from './useIsHealthcare';

/** Labels translations that leave the app. For a standard account it changes nothing. */
export function useMachineTranslationLabel() {
  const { t } = useTranslation();
  const isHealthcare = useIsHealthcare();
  const label = isHealthcare ? t('healthcare.machineTranslation') : undefined;
  return {
    label,
    labelText: (text: string) => (label ? `${text}\n\n${label}` : text),
    labelFileName: (name: string) =>
      isHealthcare ? t('healthcare.machineTranslationFile', { name }) : name,
  };
}
