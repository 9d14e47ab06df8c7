import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../design';
import type { Account } from '../protocol/types.gen';
import { NameSheet } from './NameSheet';
import { canCreateOrganization } from './permissions';

/** Leads to the plans if the account's plan includes no organization. */
export function CreateOrganizationButton({ account }: { account: Account }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isNaming, setIsNaming] = useState(false);
  if (!canCreateOrganization(account)) {
    return (
      <Button
        label={t('billing.packs.seePlans')}
        onPress={() => navigation.navigate('PlanPicker')}
      />
    );
  }
  return (
    <>
      <Button label={t('organization.create.action')} onPress={() => setIsNaming(true)} />
      {isNaming && <NameSheet onClose={() => setIsNaming(false)} />}
    </>
  );
}
