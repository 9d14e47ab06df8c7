import { useQuery } from '@tanstack/react-query';

import { useServices } from '../native/services';

export const CATALOG_QUERY_KEY = ['catalog'];

export function useCatalog() {
  const { billing } = useServices();
  return useQuery({ queryKey: CATALOG_QUERY_KEY, queryFn: () => billing.getPlans() });
}
