import Constants from 'expo-constants';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { ShareSheet } from './share-sheet';

export const systemShare: ShareSheet = {
  linkTo(path) {
    const site = process.env.EXPO_PUBLIC_WEB_URL?.replace(/\/$/, '');
    return (site || `${Constants.expoConfig?.scheme}:/`) + path;
  },
  async shareText(message) {
    await Share.share({ message });
    return 'offered';
  },
  async shareFile({ name, mimeType, text }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
};
