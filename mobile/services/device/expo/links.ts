import * as Linking from 'expo-linking';
import { Platform } from 'react-native';
import type { Links } from '../device';

export const links: Links = {
  mapsPlatform: Platform.OS === 'ios' ? 'ios' : 'android',
  // Needs the `tel` scheme in the native configuration; see `app.config.ts`.
  canPlaceCalls: () => Linking.canOpenURL('tel:5550100'),
  async openUrl(url) {
    await Linking.openURL(url);
  },
  openSettings: () => Linking.openSettings(),
};
