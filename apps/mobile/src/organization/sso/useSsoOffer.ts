import { useQuery } from '@tanstack/react-query';

import { useServices } from '../../native/services';
import { detectSso, type SsoOffer } from './authorization';

/** Returns null until the domain of `email` is known to have single sign-on. */
export function useSsoOffer(email: string): SsoOffer | null {
  const { links } = useServices();
  const query = useQuery({ queryKey: ['sso', email], queryFn: () => detectSso(links, email) });
  return query.data ?? null;
}
