import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useMe } from '../api/useMe';
import { QueryState } from '../components/QueryState';
import { Button, Screen } from '../design';
import type { ScreenProps } from '../navigation/types';
import { CreateOrganizationButton } from '../organization/CreateOrganizationButton';
import { InviteSheet } from '../organization/InviteSheet';
import { OrganizationDetails } from '../organization/OrganizationDetails';
import { OrganizationIntroduction } from '../organization/OrganizationIntroduction';
import { useOrganization } from '../organization/useOrganization';

export function OrganizationScreen({ navigation }: ScreenProps<'Organization'>) {
  const { t } = useTranslation();
  const me = useMe();
  const query = useOrganization();
  const [isInviting, setIsInviting] = useState(false);
  const canInvite = me.data?.role === 'admin' && query.data?.isPlanActive;

  function renderMainAction() {
    if (me.data && !me.data.orgId) {
      return <CreateOrganizationButton account={me.data} />;
    }
    return (
      canInvite && (
        <Button
          icon={UserPlus}
          label={t('organization.invite.action')}
          onPress={() => setIsInviting(true)}
        />
      )
    );
  }

  return (
    <Screen title={t('organization.title')} onBack={navigation.goBack} footer={renderMainAction()}>
      <QueryState query={me}>
        {account =>
          account.orgId ? (
            <QueryState query={query}>
              {organization => (
                <OrganizationDetails organization={organization} account={account} />
              )}
            </QueryState>
          ) : (
            <OrganizationIntroduction account={account} />
          )
        }
      </QueryState>
      {isInviting && <InviteSheet onClose={() => setIsInviting(false)} />}
    </Screen>
  );
}
