import { useQuery } from '@tanstack/react-query';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useTranslation } from 'react-i18next';

import { usePackOffer } from '../billing/packOffer';
import { ListRow, Text } from '../design';
import { formatByteSize } from '../i18n/byteSize';
import { getStorageUsageOptions } from '../protocol/@tanstack/react-query.gen';

const NEARLY_FULL_RATIO = 0.9;

export function StorageRow() {
  const { t } = useTranslation();
  const openPackOffer = usePackOffer();
  const { data: usage, refetch } = useQuery({
    ...getStorageUsageOptions(),
    meta: { persist: true },
  });

  async function addStorage(): Promise<void> {
    if (await openPackOffer('storage')) {
      await refetch();
    }
  }

  return (
    <ListRow
      icon={HardDrive}
      tone={usage && usage.usedBytes > usage.quotaBytes * NEARLY_FULL_RATIO ? 'warning' : 'primary'}
      title={t('settings.storage.title')}
      subtitle={
        usage &&
        t('settings.storage.used', {
          used: formatByteSize(t, usage.usedBytes),
          quota: formatByteSize(t, usage.quotaBytes),
        })
      }
      trailing={
        <Text variant="metaStrong" color="primary">
          {t('settings.storage.add')}
        </Text>
      }
      onPress={addStorage}
    />
  );
}
