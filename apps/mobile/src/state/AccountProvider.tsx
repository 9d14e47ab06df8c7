import { QueryClientProvider } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { PropsWithChildren } from 'react';

import { useServices } from '../native/services';
import { AccountContext, openAccount } from './account';
import { useRuntime } from './runtime';
import { useResource } from './useResource';

export function AccountProvider({ userId, children }: PropsWithChildren<{ userId: string }>) {
  const services = useServices();
  const runtime = useRuntime();
  const account = useResource(
    useCallback(() => openAccount(services, runtime, userId), [services, runtime, userId])
  );
  if (account?.userId !== userId) {
    return null;
  }
  return (
    <AccountContext value={account}>
      <QueryClientProvider client={account.queryClient}>{children}</QueryClientProvider>
    </AccountContext>
  );
}
