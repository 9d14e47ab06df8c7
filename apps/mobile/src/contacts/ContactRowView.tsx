import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Button, IconButton, ListRow, Row, SectionLabel, spacing } from '../design';
import type { Contact } from '../protocol/types.gen';
import type { ContactRow } from './contactRows';
import { InvitationCard } from './InvitationCard';
import type { ContactActions } from './useContactActions';

interface ContactRowViewProps {
  row: ContactRow;
  actions: ContactActions;
  onOpenThread: (contact: Contact) => void;
  onOpenOptions: (contact: Contact) => void;
}

export function ContactRowView({ row, actions, onOpenThread, onOpenOptions }: ContactRowViewProps) {
  const { t } = useTranslation();
  switch (row.kind) {
    case 'heading':
      return (
        <View style={styles.heading}>
          <SectionLabel>{t(`contacts.${row.id}`)}</SectionLabel>
        </View>
      );
    case 'received':
      return <InvitationCard invitation={row} actions={actions} />;
    case 'contact':
      return (
        <Row>
          <ListRow
            leading={<Avatar name={row.displayName} />}
            title={row.displayName}
            subtitle={row.email}
            numberOfLines={1}
            accessibilityLabel={t('contacts.message', { name: row.displayName })}
            onPress={() => onOpenThread(row)}
            style={styles.contact}
          />
          <IconButton
            icon={Ellipsis}
            label={t('contacts.options', { name: row.displayName })}
            onPress={() => onOpenOptions(row)}
          />
        </Row>
      );
    case 'sent':
      return (
        <ListRow
          icon={Mail}
          tone="neutral"
          title={row.email}
          subtitle={t('contacts.waiting')}
          numberOfLines={1}
          trailing={
            <Button
              compact
              variant="text"
              label={t('common.cancel')}
              accessibilityLabel={t('contacts.cancelInvitation', { email: row.email })}
              disabled={actions.isPending}
              onPress={() => actions.cancelInvitation(row.id)}
            />
          }
        />
      );
    case 'blocked':
      return (
        <ListRow
          leading={<Avatar name={row.displayName} tone="neutral" />}
          title={row.displayName}
          numberOfLines={2}
          trailing={
            <Button
              compact
              variant="text"
              label={t('contacts.unblock')}
              accessibilityLabel={t('contacts.unblockName', { name: row.displayName })}
              disabled={actions.isPending}
              onPress={() => actions.unblockPerson(row)}
            />
          }
        />
      );
  }
}

const styles = StyleSheet.create({ heading: { paddingTop: spacing.md }, contact: { flex: 1 } });
