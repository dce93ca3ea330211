import { Keyboard } from 'react-native';
import Toast from 'react-native-toast-message';
import { announce } from './announce';

export type ToastKind = 'success' | 'info' | 'error';

export function showToast(message: string, kind: ToastKind): void {
  // It would cover the toast.
  Keyboard.dismiss();
  Toast.show({
    type: kind,
    text1: message,
    visibilityTime: kind === 'success' ? 2500 : 6000,
  });
  announce(message);
}
