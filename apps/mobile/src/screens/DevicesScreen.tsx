import { useMutation, useQuery } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';

import { QueryState } from '../components/QueryState';
import { useErrorToast } from '../components/useErrorToast';
import { IconButton, ListGroup, ListRow, Screen, Text, useConfirm, useToast } from '../design';
import { formatDate, formatDateTime } from '../i18n/timeFormats';
import type { ScreenProps } from '../navigation/types';
import { listDevicesOptions, revokeDeviceMutation } from '../protocol/@tanstack/react-query.gen';
import type { DeviceView } from '../protocol/types.gen';

function OtherDeviceRow({ device, onRevoked }: { device: DeviceView; onRevoked: () => unknown }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const name = device.name ?? t('settings.devices.unnamed');
  const revocation = useMutation({
    ...revokeDeviceMutation(),
    async onSuccess() {
      await onRevoked();
      showToast(t('settings.devices.revoked'));
    },
    onError: showErrorToast,
  });

  async function confirmRevocation(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('settings.devices.revokeTitle', { name }),
      message: t('settings.devices.revokeMessage'),
      confirmLabel: t('auth.signOut.action'),
      destructive: true,
    });
    if (isConfirmed) {
      revocation.mutate({ path: { device_id: device.id } });
    }
  }

  return (
    <ListRow
      icon={device.name ? Smartphone : MonitorSmartphone}
      tone="neutral"
      title={name}
      subtitle={t('settings.devices.lastActive', { date: formatDateTime(device.lastActiveAt) })}
      trailing={
        <IconButton
          icon={LogOut}
          color="error"
          label={t('settings.devices.revokeLabel', { name })}
          loading={revocation.isPending}
          onPress={confirmRevocation}
        />
      }
    />
  );
}

export function DevicesScreen({ navigation }: ScreenProps<'Devices'>) {
  const { t } = useTranslation();
  const devices = useQuery({ ...listDevicesOptions(), staleTime: 0 });

  return (
    <Screen title={t('settings.devices.title')} onBack={navigation.goBack}>
      <QueryState query={devices}>
        {({ items }) => (
          <>
            <Text color="textSecondary">{t('settings.devices.introduction')}</Text>
            <ListGroup>
              {items.map(device =>
                device.isCurrent ? (
                  <ListRow
                    key={device.id}
                    icon={Smartphone}
                    tone="success"
                    title={t('settings.devices.current')}
                    subtitle={t('settings.devices.signedIn', {
                      date: formatDate(device.signedInAt),
                    })}
                  />
                ) : (
                  <OtherDeviceRow key={device.id} device={device} onRevoked={devices.refetch} />
                )
              )}
            </ListGroup>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
