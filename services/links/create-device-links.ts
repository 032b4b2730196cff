import { Linking } from 'react-native';

import type { Links } from './links';

export function createDeviceLinks(): Links {
  return {
    getLaunchUrl: () => Linking.getInitialURL(),
    subscribe(listener) {
      const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
      return () => subscription.remove();
    },
  };
}
