import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useErrorToast } from '../components/useErrorToast';
import { useConfirm } from '../design';
import * as api from '../protocol/sdk.gen';
import type { BlockedPerson, Person } from '../protocol/types.gen';
import { refreshContacts } from './useContacts';

/** Each action refreshes the contact list and reports its own failure. */
export function useContactActions() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const confirm = useConfirm();
  const showErrorToast = useErrorToast();
  const { mutate, isPending } = useMutation({
    mutationFn: (sendRequest: () => Promise<unknown>) => sendRequest(),
    onError: showErrorToast,
    onSettled: () => refreshContacts(queryClient),
  });

  function confirmAction(action: 'remove' | 'block', { displayName: name }: Person) {
    return confirm({
      title: t(`contacts.${action}.title`, { name }),
      message: t(`contacts.${action}.message`),
      confirmLabel: t(`contacts.${action}.confirm`),
      destructive: true,
    });
  }

  return {
    isPending,
    acceptInvitation: (id: string) =>
      mutate(() => api.acceptContactInvitation({ path: { invitation_id: id } })),
    declineInvitation: (id: string) =>
      mutate(() => api.declineContactInvitation({ path: { invitation_id: id } })),
    cancelInvitation: (id: string) =>
      mutate(() => api.cancelContactInvitation({ path: { invitation_id: id } })),
    unblockPerson: (person: BlockedPerson) =>
      mutate(() => api.unblockUser({ path: { user_id: person.id } })),
    async removeContact(person: Person): Promise<void> {
      if (await confirmAction('remove', person)) {
        mutate(() => api.removeContact({ path: { user_id: person.id } }));
      }
    },
    async blockPerson(person: Person): Promise<void> {
      if (await confirmAction('block', person)) {
        mutate(() => api.blockUser({ path: { user_id: person.id } }));
      }
    },
  };
}

export type ContactActions = ReturnType<typeof useContactActions>;
