import { Linking } from 'react-native';

import type { Links } from '../links';

export const phoneLinks: Links = {
  ssoRedirectUri: 'com.tolka.app:/sso',
  openUrl: url => Linking.openURL(url),
  getInitialUrl: async () => (await Linking.getInitialURL()) ?? null,
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', event => listener(event.url));
    return () => subscription.remove();
  },
};
