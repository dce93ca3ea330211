import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import type { TintedTone } from '../assets/styles/theme';
import { useReducedMotion } from '../context/MotionContext';
import type { IconName } from './Icon';
import type { ToastKind } from './showToast';
import { ToastCard } from './ToastCard';

type ToastRenderer = ToastConfig[string];

// A hidden toast is only moved off screen, where a screen reader would still find it.
function toastOf(icon: IconName, tone: TintedTone): ToastRenderer {
  return ({ isVisible, text1, hide }) =>
    isVisible && (
      <ToastCard message={text1} icon={icon} tone={tone} onDismiss={hide} />
    );
}

const RENDERERS: Record<ToastKind, ToastRenderer> = {
  success: toastOf('check', 'surplus'),
  info: toastOf('info-outline', 'accent'),
  error: toastOf('error-outline', 'shortfall'),
};

const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const reducedMotion = useReducedMotion();
  // At the top it would cover Emergency's crisis lines. This clears the tab bar and a form's button.
  const bottomOffset = insets.bottom + 88;
  return (
    <Toast
      config={RENDERERS}
      position="bottom"
      bottomOffset={bottomOffset}
      animationConfig={reducedMotion ? NO_ANIMATION : undefined}
    />
  );
}
