import { useQuery } from '@tanstack/react-query';
import Building from 'lucide-react-native/icons/building';
import ShieldPlus from 'lucide-react-native/icons/shield-plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner, Button, ListRow, Panel, Row, spacing, Text } from '../design';
import { listOrganizationInvitationsOptions } from '../protocol/@tanstack/react-query.gen';
import { acceptOrganizationInvitation, declineOrganizationInvitation } from '../protocol/sdk.gen';
import type { OrganizationInvitationView } from '../protocol/types.gen';
import { useOrganizationAction } from './useOrganization';

function InvitationCard({ invitation }: { invitation: OrganizationInvitationView }) {
  const { t } = useTranslation();
  const name = invitation.organizationName;
  const path = { invitation_id: invitation.id };
  const acceptance = useOrganizationAction(t('organization.received.joined', { name }));
  const refusal = useOrganizationAction();
  return (
    <Panel highlighted style={styles.card}>
      <ListRow
        icon={Building}
        title={t('organization.received.title', { name })}
        subtitle={t(`organization.received.from.${invitation.role}`, {
          email: invitation.senderEmail,
        })}
        style={styles.heading}
      />
      <Text variant="meta" color="textSecondary">
        {t('organization.received.terms')}
      </Text>
      {invitation.isHealthcare && (
        <Banner icon={ShieldPlus} tone="warning" message={t('organization.received.healthcare')} />
      )}
      <Row wrap>
        <Button
          compact
          variant="outline"
          label={t('organization.received.decline')}
          disabled={acceptance.isPending}
          loading={refusal.isPending}
          onPress={() => refusal.mutate(() => declineOrganizationInvitation({ path }))}
          style={styles.button}
        />
        <Button
          compact
          label={t('organization.received.accept')}
          disabled={refusal.isPending}
          loading={acceptance.isPending}
          onPress={() => acceptance.mutate(() => acceptOrganizationInvitation({ path }))}
          style={styles.button}
        />
      </Row>
    </Panel>
  );
}

/** Renders nothing when the account has no invitation. */
export function ReceivedInvitations() {
  const invitations = useQuery(listOrganizationInvitationsOptions()).data?.items ?? [];
  return invitations.map(invitation => (
    <InvitationCard key={invitation.id} invitation={invitation} />
  ));
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  heading: { minHeight: 0, paddingVertical: 0 },
  button: { flexGrow: 1, flexBasis: 100 },
});
