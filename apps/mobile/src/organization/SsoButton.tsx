import { useQuery } from '@tanstack/react-query';

import { useServices } from '../native/services';
import { detectSso } from './sso/authorization';
import { SsoSignInButton } from './sso/SsoSignInButton';
import { useSsoLaunch } from './sso/useSsoSignIn';

/** Renders nothing unless the domain of `email` has single sign-on. */
export function SsoButton({ email }: { email: string }) {
  const { links } = useServices();
  const offer = useQuery({ queryKey: ['sso', email], queryFn: () => detectSso(links, email) });
  useSsoLaunch();
  return offer.data ? <SsoSignInButton email={email} /> : null;
}
