import Pencil from 'lucide-react-native/icons/pencil';
import Unplug from 'lucide-react-native/icons/unplug';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  IconButton,
  ListGroup,
  ListRow,
  Row,
  StatusPill,
  SwitchRow,
  Text,
  useConfirm,
} from '../../design';
import { deleteSso, disableSsoRequirement, enableSsoRequirement } from '../../protocol/sdk.gen';
import type { SsoSetup } from '../../protocol/types.gen';
import { PlanEndedBanner } from '../PlanEndedBanner';
import { useOrganization, useOrganizationAction } from '../useOrganization';
import { ConnectionTest } from './ConnectionTest';
import { DomainList } from './DomainList';
import { ProviderForm } from './ProviderForm';
import { SetupStep } from './SetupStep';

export function SsoSteps({ setup }: { setup: SsoSetup }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const organization = useOrganization().data;
  const action = useOrganizationAction();
  const [isEditing, setIsEditing] = useState(false);
  const { connection } = setup;
  const hasDomain = connection !== null && connection.domains.some(domain => domain.isVerified);
  const isTested = hasDomain && connection.testedAt !== null;
  const isRequired = isTested && connection.isRequired;
  const hasPlanEnded = organization?.isPlanActive === false;
  const isActive = isTested && !hasPlanEnded;
  const activeStatus = isRequired ? 'required' : 'optional';

  async function confirmAction(
    name: 'requirement' | 'deletion',
    sendRequest: () => Promise<unknown>
  ) {
    const isConfirmed = await confirm({
      title: t(`sso.${name}.confirmTitle`),
      message: t(`sso.${name}.confirmMessage`),
      confirmLabel: t(`sso.${name}.confirm`),
      destructive: name === 'deletion',
    });
    if (isConfirmed) {
      action.mutate(sendRequest);
    }
  }

  return (
    <>
      <Row>
        <StatusPill
          tone={isActive ? 'success' : 'neutral'}
          label={t(`sso.statuses.${isActive ? activeStatus : 'off'}`)}
        />
      </Row>
      {hasPlanEnded && <PlanEndedBanner ownerId={organization.ownerId} />}
      <SetupStep name="provider" position={1} isDone={connection !== null}>
        {connection && !isEditing ? (
          <Row>
            <Text color="textSecondary" style={styles.issuer}>
              {connection.issuer}
            </Text>
            <IconButton
              icon={Pencil}
              label={t('sso.provider.edit')}
              onPress={() => setIsEditing(true)}
            />
          </Row>
        ) : (
          <ProviderForm setup={setup} onClose={() => setIsEditing(false)} />
        )}
      </SetupStep>
      <SetupStep name="domains" position={2} isDone={hasDomain}>
        {connection && <DomainList domains={connection.domains} />}
      </SetupStep>
      <SetupStep name="test" position={3} isDone={isTested}>
        {hasDomain && <ConnectionTest testedAt={connection.testedAt} />}
      </SetupStep>
      <SetupStep name="requirement" position={4} isDone={isRequired}>
        {isTested && (
          <SwitchRow
            title={t('sso.requirement.label')}
            subtitle={t('sso.requirement.message')}
            value={isRequired}
            disabled={action.isPending}
            onValueChange={value =>
              value
                ? confirmAction('requirement', enableSsoRequirement)
                : action.mutate(disableSsoRequirement)
            }
          />
        )}
      </SetupStep>
      {connection && (
        <ListGroup>
          <ListRow
            icon={Unplug}
            tone="error"
            title={t('sso.deletion.action')}
            disabled={action.isPending}
            onPress={() => confirmAction('deletion', deleteSso)}
          />
        </ListGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({ issuer: { flex: 1 } });
