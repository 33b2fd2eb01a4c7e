import { Linking } from 'react-native';
import type { DeepLinks } from '../DeepLinks';

export const nativeDeepLinks: DeepLinks = {
  getInitialUrl: () => Linking.getInitialURL(),
  subscribeToUrls(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) =>
      listener(url),
    );
    return () => subscription.remove();
  },
};
