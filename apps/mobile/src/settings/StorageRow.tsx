import { useQuery } from '@tanstack/react-query';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useTranslation } from 'react-i18next';

import { usePackOffer } from '../billing/packOffer';
import { ListRow, Text } from '../design';
import { formatByteSize } from '../i18n/byteSize';
import { getStorageUsageOptions } from '../protocol/@tanstack/react-query.gen';

const BYTES_PER_MEGABYTE = 1024 * 1024;
const NEARLY_FULL_RATIO = 0.9;

/** `quotaMb` comes from the subscription, which every purchase and plan change refreshes. */
export function StorageRow({ quotaMb }: { quotaMb: number }) {
  const { t } = useTranslation();
  const openPackOffer = usePackOffer();
  const usage = useQuery({ ...getStorageUsageOptions(), meta: { persist: true } });
  const usedBytes = usage.data?.usedBytes;
  const quotaBytes = quotaMb * BYTES_PER_MEGABYTE;

  function describeUsage(): string {
    const quota = formatByteSize(t, quotaBytes);
    if (usedBytes !== undefined) {
      return t('settings.storage.used', { used: formatByteSize(t, usedBytes), quota });
    }
    return t(usage.isError ? 'settings.storage.failed' : 'settings.storage.loading', { quota });
  }

  return (
    <ListRow
      icon={HardDrive}
      tone={(usedBytes ?? 0) > quotaBytes * NEARLY_FULL_RATIO ? 'warning' : 'primary'}
      title={t('settings.storage.title')}
      subtitle={describeUsage()}
      trailing={
        <Text variant="metaStrong" color="primary">
          {t('settings.storage.add')}
        </Text>
      }
      onPress={() => openPackOffer('storage')}
    />
  );
}
