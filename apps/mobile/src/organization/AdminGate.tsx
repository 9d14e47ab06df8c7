import Lock from 'lucide-react-native/icons/lock';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../design';

/** Hides what is already loaded when the user loses the admin role on an open screen. */
export function AdminGate({ isAllowed, children }: PropsWithChildren<{ isAllowed: boolean }>) {
  const { t } = useTranslation();
  return isAllowed ? (
    children
  ) : (
    <EmptyState
      icon={Lock}
      title={t('organization.adminOnly.title')}
      message={t('organization.adminOnly.message')}
    />
  );
}
