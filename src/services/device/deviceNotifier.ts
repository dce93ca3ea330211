import notifee, {
  AlarmType,
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { LIGHT } from '../../assets/styles/theme';
import type {
  LocalNotification,
  NotificationTarget,
} from '../../domain/notifications/notification';
import type { Notifier } from '../notifier';
import { createTaps } from '../taps';

const CHANNELS: Record<
  NotificationTarget['kind'],
  { id: string; name: string }
> = {
  result: { id: 'budget', name: 'Budget alerts' },
  application: { id: 'reminders', name: 'Reminders' },
};

/** Call once, as the app loads: Notifee needs its background handler before any screen. */
export function createDeviceNotifier(): Notifier {
  const taps = createTaps();

  function reportTap(notification: Notification | undefined): void {
    const target = notification?.data?.target;
    if (typeof target === 'string') {
      taps.report(JSON.parse(target));
    }
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      reportTap(detail.notification);
    }
  }

  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);
  // iOS sends the tap that launched the app as an event, so asking would report it twice.
  if (Platform.OS === 'android') {
    notifee
      .getInitialNotification()
      .then(initial => reportTap(initial?.notification));
  }

  return {
    hasPermission: () => notifee.getNotificationSettings().then(isAllowed),
    requestPermission: () => notifee.requestPermission().then(isAllowed),
    schedule,
    pendingIds: () => notifee.getTriggerNotificationIds(),
    cancel: id => notifee.cancelTriggerNotification(id),
    cancelAll: () => notifee.cancelAllNotifications(),
    onTap: taps.onTap,
  };
}

function isAllowed({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

async function schedule({
  id,
  title,
  body,
  target,
  fireAt,
}: LocalNotification): Promise<void> {
  const channel = CHANNELS[target.kind];
  await notifee.createChannel({ ...channel, sound: 'default' });
  await notifee.createTriggerNotification(
    {
      id,
      title,
      body,
      data: { target: JSON.stringify(target) },
      android: {
        channelId: channel.id,
        smallIcon: 'ic_notification',
        color: LIGHT.accent,
        visibility: AndroidVisibility.PRIVATE,
        pressAction: { id: 'default' },
        sound: 'default',
      },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: fireAt,
      // An exact alarm needs a permission, and without it is silently dropped.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}
