import { credentials } from '../../dev/fakeApi/defaults';
import type { OrganizationView } from '../../src/protocol/types.gen';

const OWNER_ID = '7c0f6f0e-1c1f-4c56-9d57-0d6f1b1f7a01';
export const organization: OrganizationView = {
  id: '7c0f6f0e-1c1f-4c56-9d57-0d6f1b1f7a02',
  name: 'Northwind',
  ownerId: OWNER_ID,
  isHealthcare: false,
  isPlanActive: true,
  members: [
    {
      id: credentials.userId,
      displayName: 'Ana',
      email: 'ana@example.org',
      role: 'member',
      recentTokenCount: null,
    },
    {
      id: OWNER_ID,
      displayName: 'Hana',
      email: 'hana@example.org',
      role: 'admin',
      recentTokenCount: null,
    },
  ],
  invitations: [],
};
