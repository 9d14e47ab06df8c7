import { useMutation } from '@tanstack/react-query';
import Building from 'lucide-react-native/icons/building';
import Coins from 'lucide-react-native/icons/coins';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Download from 'lucide-react-native/icons/download';
import History from 'lucide-react-native/icons/history';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../api/errors';
import { useMe } from '../api/useMe';
import { Banner, Button, ListGroup, ListRow, Screen, TextField, useToast } from '../design';
import { formatPurgeDate } from '../healthcare/retention';
import type { ScreenProps } from '../navigation/types';
import { useOrganization } from '../organization/useOrganization';
import { deleteAccount } from '../protocol/sdk.gen';
import { ContentsSummary } from '../settings/ContentsSummary';
import { ManageSubscriptionRow } from '../settings/ManageSubscriptionRow';
import { useAccount } from '../state/account';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>) {
  const { t } = useTranslation();
  const account = useAccount();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const me = useMe().data;
  const [confirmation, setConfirmation] = useState('');
  const word = t('settings.deletion.word');
  const { plan, status } = me?.subscription ?? {};
  // The store can still renew an expired plan that is paused or awaits a payment retry.
  const mayRenew = status === 'active' || (status === 'expired' && plan !== 'trial');
  // A member's own plan is hidden while their organization pays, so it may still renew.
  const mayBeCharged = me?.usesOrgTokens || mayRenew;
  const organization = useOrganization().data;
  const ownsOrganization = organization?.ownerId === account.userId;
  const hasOtherMembers = ownsOrganization && organization.members.length > 1;

  const deletion = useMutation({
    async mutationFn() {
      await deleteAccount();
      await account.wipe();
    },
    onSuccess: () => showToast(t('settings.deletion.deleted')),
  });

  const confirmationForm = (
    <>
      <TextField
        label={t('settings.deletion.confirmation', { word })}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        value={confirmation}
        error={deletion.error && getErrorMessage(deletion.error)}
        onChangeText={setConfirmation}
      />
      <Button
        variant="danger"
        label={t('settings.deletion.action')}
        disabled={confirmation.trim().toUpperCase() !== word}
        loading={deletion.isPending}
        onPress={deletion.mutate}
      />
    </>
  );

  const organizationLink = (
    <>
      <Banner icon={Building} message={t('organization.errors.owner_required')} />
      <Button
        variant="tonal"
        label={t('settings.deletion.openOrganization')}
        onPress={() => navigation.navigate('Organization')}
      />
    </>
  );

  return (
    <Screen
      title={t('settings.deletion.title')}
      footer={hasOtherMembers ? organizationLink : confirmationForm}
      onBack={navigation.goBack}
    >
      {mayBeCharged && (
        <Banner tone="warning" icon={CreditCard} message={t('settings.deletion.subscription')} />
      )}
      {me?.accountType === 'healthcare' && (
        <Banner
          tone="primary"
          icon={ShieldCheck}
          message={t('settings.deletion.healthcare', { date: formatPurgeDate() })}
        />
      )}
      <ContentsSummary
        icon={mayBeCharged ? undefined : Trash}
        tone="error"
        headline={t('settings.deletion.headline')}
        introduction={t('settings.deletion.introduction', { email: me?.email })}
        items={[
          { icon: History, text: t('settings.deletion.contents.history') },
          { icon: MessageCircle, text: t('settings.deletion.contents.messages') },
          { icon: Coins, text: t('settings.deletion.contents.tokens') },
          ...(ownsOrganization
            ? [{ icon: Building, text: t('settings.deletion.contents.organization') }]
            : []),
        ]}
      />
      <ListGroup>
        {mayBeCharged && <ManageSubscriptionRow />}
        <ListRow
          icon={Download}
          title={t('settings.deletion.exportFirst')}
          chevron
          onPress={() => navigation.navigate('Export')}
        />
      </ListGroup>
    </Screen>
  );
}
