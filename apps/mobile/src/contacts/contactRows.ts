import type {
  BlockedPerson,
  Contact,
  ContactList,
  ReceivedInvitation,
  SentInvitation,
} from '../protocol/types.gen';

type SectionName = 'received' | 'yours' | 'sent' | 'blocked';

/** `id` is unique within a `kind`. */
export type ContactRow =
  | { kind: 'heading'; id: SectionName }
  | ({ kind: 'received' } & ReceivedInvitation)
  | ({ kind: 'contact' } & Contact)
  | ({ kind: 'sent' } & SentInvitation)
  | ({ kind: 'blocked' } & BlockedPerson);

function buildSection(name: SectionName, rows: ContactRow[]): ContactRow[] {
  return rows.length === 0 ? [] : [{ kind: 'heading', id: name }, ...rows];
}

/** Flattens the list into rows, with a heading before each non-empty section. */
export function buildContactRows(list: ContactList): ContactRow[] {
  return [
    ...buildSection(
      'received',
      list.receivedInvitations.map(item => ({ kind: 'received', ...item }))
    ),
    ...buildSection(
      'yours',
      list.contacts.map(item => ({ kind: 'contact', ...item }))
    ),
    ...buildSection(
      'sent',
      list.sentInvitations.map(item => ({ kind: 'sent', ...item }))
    ),
    ...buildSection(
      'blocked',
      list.blocked.map(item => ({ kind: 'blocked', ...item }))
    ),
  ];
}
