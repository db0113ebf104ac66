import { Share } from 'react-native';
import type { ShareAdapter } from '../share';

export const phoneShare: ShareAdapter = {
  async shareText(text) {
    await Share.share({ message: text });
  },
};
