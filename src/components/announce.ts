import { AccessibilityInfo } from 'react-native';

/** Has the screen reader say `message`, after whatever it is already saying. */
export function announce(message: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, {
    queue: true,
  });
}
