import { useQueryClient } from '@tanstack/react-query';

import { FieldSheet, type FieldSheetProps } from '../components/FieldSheet';
import { refreshOrganization } from './useOrganization';

/** A `FieldSheet` that refreshes the organization before it closes. */
export function OrganizationFieldSheet({ saveValue, ...props }: FieldSheetProps) {
  const queryClient = useQueryClient();

  async function saveAndRefresh(value: string): Promise<void> {
    await saveValue(value);
    await refreshOrganization(queryClient);
  }

  return <FieldSheet {...props} saveValue={saveAndRefresh} />;
}
