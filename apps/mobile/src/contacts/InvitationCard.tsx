import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar, Button, IconButton, ListRow, Panel, Row, spacing } from '../design';
import type { ReceivedInvitation } from '../protocol/types.gen';
import type { ContactActions } from './useContactActions';

interface InvitationCardProps {
  invitation: ReceivedInvitation;
  actions: ContactActions;
}

export function InvitationCard({ invitation: { id, sender }, actions }: InvitationCardProps) {
  const { t } = useTranslation();
  return (
    <Panel style={styles.card}>
      <ListRow
        leading={<Avatar name={sender.displayName} tone="secondary" />}
        title={sender.displayName}
        subtitle={sender.email}
        style={styles.sender}
      />
      <Row wrap>
        <IconButton
          icon={Ban}
          label={t('contacts.block.action', { name: sender.displayName })}
          onPress={() => actions.blockPerson(sender)}
        />
        <Button
          compact
          variant="outline"
          label={t('contacts.decline')}
          disabled={actions.isPending}
          onPress={() => actions.declineInvitation(id)}
          style={styles.button}
        />
        <Button
          compact
          label={t('contacts.accept')}
          disabled={actions.isPending}
          onPress={() => actions.acceptInvitation(id)}
          style={styles.button}
        />
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, marginTop: spacing.md },
  sender: { minHeight: 0, paddingVertical: 0 },
  button: { flexGrow: 1 },
});
