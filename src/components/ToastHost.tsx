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
  // Below the header, so that the way back stays in reach.
  const topOffset = insets.top + 60;
  return (
    <Toast
      config={RENDERERS}
      topOffset={topOffset}
      animationConfig={reducedMotion ? NO_ANIMATION : undefined}
    />
  );
}
