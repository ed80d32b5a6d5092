import type { Linking } from 'react-native';
import { phone } from '../state';

export default {
  async openURL(url) {
    phone.openedUrls.push(url);
  },
  async openSettings() {
    phone.settingsOpened += 1;
  },
  canOpenURL: async () => true,
  getInitialURL: async () => phone.launchUrl,
  addEventListener: jest.fn().mockReturnValue({ remove() {} }),
} satisfies Partial<Linking>;
