import type { NotificationTarget } from '../domain/notifications/notification';
import type { Notifier } from './notifier';

interface Taps {
  report(target: NotificationTarget): void;
  onTap: Notifier['onTap'];
}

/** Holds a notification tap until the app is ready to act on it. */
export function createTaps(): Taps {
  let listener: ((target: NotificationTarget) => void) | null = null;
  let held: NotificationTarget | null = null;

  function deliver(): void {
    if (listener && held) {
      listener(held);
      held = null;
    }
  }

  return {
    report(target) {
      held = target;
      deliver();
    },
    onTap(newListener) {
      listener = newListener;
      deliver();
      return () => {
        listener = null;
      };
    },
  };
}
