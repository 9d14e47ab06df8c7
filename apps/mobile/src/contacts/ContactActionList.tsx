import Ban from 'lucide-react-native/icons/ban';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '../design';
import type { Contact } from '../protocol/types.gen';
import type { ContactActions } from './useContactActions';

interface ContactActionListProps {
  contact: Contact;
  actions: ContactActions;
  /** Called before the action asks for confirmation. */
  onSelect?: () => void;
}

/** Offers to remove or block a contact. A colleague can only be blocked. */
export function ContactActionList({ contact, actions, onSelect }: ContactActionListProps) {
  const { t } = useTranslation();

  function selectAction(action: (contact: Contact) => void): void {
    onSelect?.();
    action(contact);
  }

  return (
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
        title={t('contacts.block.action', { name: contact.displayName })}
        onPress={() => selectAction(actions.blockPerson)}
      />
    </ListGroup>
  );
}
