import type {
  LocalNotification,
  NotificationTarget,
} from '../../src/domain/notifications/notification';
import type { Services } from '../../src/services/services';
import type { SharedFile } from '../../src/services/sharing';
import { createTaps } from '../../src/services/taps';

interface PhoneState {
  online: boolean;
  allowsNotifications: boolean;
  askedToNotify: boolean;
  pending: LocalNotification[];
  opened: string[];
  sharedTexts: string[];
  sharedFiles: SharedFile[];
}

/** A stand-in phone that records what the app asks of it. */
export interface Phone {
  services: Pick<Services, 'notifier' | 'connectivity' | 'links' | 'sharing'>;
  state(): PhoneState;
  subscribe(listener: () => void): () => void;
  setOnline(online: boolean): void;
  allowNotifications(allowed: boolean): void;
  tapNotification(target: NotificationTarget): void;
}

export function createPhone(initial: Partial<PhoneState> = {}): Phone {
  const listeners = new Set<() => void>();
  const taps = createTaps();
  let state: PhoneState = {
    online: true,
    allowsNotifications: true,
    askedToNotify: true,
    pending: [],
    opened: [],
    sharedTexts: [],
    sharedFiles: [],
    ...initial,
  };

  function update(changes: Partial<PhoneState>): void {
    state = { ...state, ...changes };
    listeners.forEach(listener => listener());
  }

  function subscribe(listener: () => void): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  const pendingExcept = (id: string): LocalNotification[] =>
    state.pending.filter(each => each.id !== id);

  return {
    state: () => state,
    subscribe,
    setOnline: online => update({ online }),
    allowNotifications: allowsNotifications => update({ allowsNotifications }),
    tapNotification: taps.report,
    services: {
      notifier: {
        hasPermission: async () =>
          state.askedToNotify && state.allowsNotifications,
        async requestPermission() {
          update({ askedToNotify: true });
          return state.allowsNotifications;
        },
        schedule: async notification =>
          update({
            pending: [...pendingExcept(notification.id), notification],
          }),
        pendingIds: async () => state.pending.map(each => each.id),
        cancel: async id => update({ pending: pendingExcept(id) }),
        cancelAll: async () => update({ pending: [] }),
        onTap: taps.onTap,
      },
      connectivity: {
        isOnline: async () => state.online,
        onReconnect(listener) {
          let wasOnline = state.online;
          return subscribe(() => {
            const reconnected = state.online && !wasOnline;
            wasOnline = state.online;
            if (reconnected) {
              listener();
            }
          });
        },
      },
      links: {
        async open(url) {
          update({ opened: [...state.opened, url] });
          return true;
        },
        openSystemSettings: async () =>
          update({ opened: [...state.opened, 'system settings'] }),
      },
      sharing: {
        shareText: async text =>
          update({ sharedTexts: [...state.sharedTexts, text] }),
        shareFiles: async files =>
          update({ sharedFiles: [...state.sharedFiles, ...files] }),
        clearFiles: async () => update({ sharedFiles: [] }),
      },
    },
  };
}
