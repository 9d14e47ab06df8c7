import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useCallback, useEffect, useMemo, type PropsWithChildren } from 'react';
import { z } from 'zod';

import { useMe } from '../api/useMe';
import { useIsScreenLocked } from '../design';
import { ServicesContext, useServices, type AppServices } from '../native/services';
import { isAuditedAccount } from '../organization/permissions';
import type { DeviceOperation } from '../protocol/types.gen';
import { useAccount } from '../state/account';
import { useIsOnline } from '../state/connectivity';
import { restoreDeviceAccesses, saveDeviceAccess, sendDeviceAccesses } from './deviceAccessLog';

/** These screens show what is on the phone without asking the server, even when online. */
const CACHED_READS: Record<string, DeviceOperation> = {
  Messages: 'read_cached_conversations',
  Phrasebook: 'read_cached_phrasebook',
  Thread: 'read_cached_messages',
};
const OFFLINE_READS: Record<string, DeviceOperation> = {
  ...CACHED_READS,
  History: 'read_cached_history',
  Home: 'read_cached_history',
  SessionDetail: 'read_cached_session',
};

const targetParamsSchema = z.object({
  sessionId: z.uuid().optional(),
  conversationId: z.uuid().optional(),
  jobId: z.uuid().optional(),
});

/** Reports the accesses that cause no request: reads of the cache, sharing and copying. */
export function DeviceAuditProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const account = useAccount();
  const { cache } = account;
  const navigation = use(NavigationContainerRefContext);
  const isOnline = useIsOnline();
  const isLocked = useIsScreenLocked();
  const me = useMe().data;
  const isAudited = me !== undefined && isAuditedAccount(me);

  const recordAccess = useCallback(
    async (operation: DeviceOperation) => {
      const params = targetParamsSchema.safeParse(navigation?.getCurrentRoute()?.params).data;
      await saveDeviceAccess(
        cache,
        operation,
        params?.sessionId ?? params?.conversationId ?? params?.jobId
      );
      // A report that fails is sent with the next one, or on reconnection.
      sendDeviceAccesses(cache).catch(() => {});
    },
    [cache, navigation]
  );

  // Once only: during a sign-out it would move the preserved accesses back into the erased cache.
  useEffect(() => {
    restoreDeviceAccesses(account, services.secureStorage)
      .then(() => sendDeviceAccesses(account.cache))
      .catch(() => {});
  }, [account, services]);

  useEffect(() => {
    if (isAudited && isOnline) {
      sendDeviceAccesses(cache).catch(() => {});
    }
  }, [cache, isAudited, isOnline]);

  useEffect(() => {
    if (!isAudited || isLocked || !navigation) {
      return undefined;
    }
    let routeKey: string | undefined;
    function recordRead(): void {
      const route = navigation?.getCurrentRoute();
      const operation = route && (isOnline ? CACHED_READS : OFFLINE_READS)[route.name];
      if (operation && route.key !== routeKey) {
        void recordAccess(operation);
      }
      routeKey = route?.key;
    }
    recordRead();
    return navigation.addListener('state', recordRead);
  }, [isAudited, isLocked, isOnline, navigation, recordAccess]);

  const auditedServices = useMemo(
    () => (isAudited ? auditExports(services, recordAccess) : services),
    [isAudited, recordAccess, services]
  );
  return <ServicesContext value={auditedServices}>{children}</ServicesContext>;
}

function auditExports(
  services: AppServices,
  recordAccess: (operation: DeviceOperation) => Promise<void>
): AppServices {
  const { clipboard, sharing } = services;
  return {
    ...services,
    clipboard: {
      ...clipboard,
      setText: text => recordAccess('copy_content').then(() => clipboard.setText(text)),
    },
    sharing: {
      ...sharing,
      shareFile: file => recordAccess('share_content').then(() => sharing.shareFile(file)),
      shareText: text => recordAccess('share_content').then(() => sharing.shareText(text)),
    },
  };
}
