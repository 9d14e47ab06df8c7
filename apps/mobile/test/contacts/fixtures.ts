export const LUIS = {
  id: '00000000-0000-4000-8000-000000000002',
  displayName: 'Luis',
  email: 'luis@example.org',
  language: 'es',
};
export const EMPTY_CONTACT_LIST = {
  contacts: [],
  receivedInvitations: [],
  sentInvitations: [],
  blocked: [],
};
