import { useMutation } from '@tanstack/react-query';
import { createContext, useEffect } from 'react';
import type { PropsWithChildren } from 'react';

import { useServices } from '../native/services';
import { createDictationCredential } from '../protocol/sdk.gen';
import { useDictation, useDictationService } from './useDictation';

/** True if the latest attempt to give the service a credential failed. */
export const CredentialErrorContext = createContext(false);

/** Applies each preference that the server reports: a new credential if enabled, else no service. */
function ServiceSynchronizer({ children }: PropsWithChildren) {
  const { apiUrl } = useServices();
  const dictation = useDictationService();
  const { preferenceQuery, serviceQuery } = useDictation();
  const { mutate: applyPreference, isError } = useMutation({
    // One at a time, so that the last token issued is the last one saved.
    scope: { id: 'dictationService' },
    async mutationFn(isEnabled: boolean) {
      if (isEnabled) {
        const { data } = await createDictationCredential();
        await dictation.saveCredential(apiUrl, data.token);
      } else {
        await dictation.disableService();
        await serviceQuery.refetch();
      }
    },
  });

  const { data: preference, dataUpdatedAt, isSuccess, isFetchedAfterMount } = preferenceQuery;
  // A cached preference may predate a change made on another phone.
  const isEnabled = isSuccess && isFetchedAfterMount ? preference?.enabled : undefined;
  useEffect(() => {
    if (isEnabled !== undefined) {
      applyPreference(isEnabled);
    }
  }, [applyPreference, isEnabled, dataUpdatedAt]);

  return <CredentialErrorContext value={isError}>{children}</CredentialErrorContext>;
}

export function DictationProvider({ children }: PropsWithChildren) {
  const { dictation } = useServices();
  return dictation ? <ServiceSynchronizer>{children}</ServiceSynchronizer> : children;
}
