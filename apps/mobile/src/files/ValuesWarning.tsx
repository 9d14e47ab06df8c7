import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { Banner } from '../design';
import type { SegmentView } from '../protocol/types.gen';

export function ValuesWarning({ segments = [] }: { segments: SegmentView[] | undefined }) {
  const { t } = useTranslation();
  if (segments.every(segment => segment.valuesPreserved !== false)) {
    return null;
  }
  return <Banner icon={TriangleAlert} tone="warning" message={t('files.checkNumbers')} />;
}
