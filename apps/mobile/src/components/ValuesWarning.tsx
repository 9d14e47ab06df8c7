import { useTranslation } from 'react-i18next';

import { Banner } from '../design';

/** Accompanies a translation whose `valuesPreserved` is false, in every mode. */
export function ValuesWarning() {
  const { t } = useTranslation();
  return <Banner tone="warning" message={t('translation.valuesDiffer')} />;
}
