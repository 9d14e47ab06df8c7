import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { Banner } from '../design';
import type { SegmentView } from '../protocol/types.gen';

/** Renders nothing unless the translation's numbers differ from the source's. */
export function ValuesNotice({ segment }: { segment: Pick<SegmentView, 'valuesPreserved'> }) {
  const { t } = useTranslation();
  if (segment.valuesPreserved !== false) {
    return null;
  }
  return <Banner icon={TriangleAlert} message={t('history.valuesDiffer')} />;
}
