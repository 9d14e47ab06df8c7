import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar, IconButton, ListGroup, ListRow, Row, Sheet } from '../design';
import type { Contact } from '../protocol/types.gen';
import { useContactActions } from './useContactActions';

export function ContactRow({ contact, onPress }: { contact: Contact; onPress: () => void }) {
  const { t } = useTranslation();
  const actions = useContactActions();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const name = contact.displayName;

  function selectAction(action: (contact: Contact) => void): void {
    setIsMenuOpen(false);
    action(contact);
  }

  return (
    <Row>
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        subtitle={contact.email}
        numberOfLines={1}
        accessibilityLabel={t('contacts.message', { name })}
        onPress={onPress}
        style={styles.contact}
      />
      <IconButton
        icon={Ellipsis}
        label={t('contacts.options', { name })}
        onPress={() => setIsMenuOpen(true)}
      />
      <Sheet visible={isMenuOpen} title={name} onClose={() => setIsMenuOpen(false)}>
        <ListGroup>
          {!contact.isColleague && (
            <ListRow
              icon={UserMinus}
              tone="error"
              title={t('contacts.remove.action')}
              onPress={() => selectAction(actions.removeContact)}
            />
          )}
          <ListRow
            icon={Ban}
            tone="error"
            title={t('contacts.block.action', { name })}
            onPress={() => selectAction(actions.blockPerson)}
          />
        </ListGroup>
      </Sheet>
    </Row>
  );
}

const styles = StyleSheet.create({ contact: { flex: 1 } });
