import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export type ToastKind = 'success' | 'info' | 'error';

export function showToast(message: string, kind: ToastKind): void {
  Toast.show({
    type: kind,
    text1: message,
    visibilityTime: kind === 'success' ? 2500 : 6000,
  });
  AccessibilityInfo.announceForAccessibility(message);
}
