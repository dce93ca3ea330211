import { Linking } from 'react-native';
import type { Links } from '../links';

export const deviceLinks: Links = {
  // With no app for the address Android rejects, and iOS rejects or answers false.
  open: url =>
    Linking.openURL(url).then(
      opened => opened !== false,
      () => false,
    ),
  openSystemSettings: () => Linking.openSettings(),
};
