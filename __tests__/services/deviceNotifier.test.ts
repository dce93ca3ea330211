import notifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import { existsSync } from 'node:fs';
import { Platform } from 'react-native';
import { createDeviceNotifier } from '../../src/services/device/deviceNotifier';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const target = { kind: 'application', id: 'abc' };

async function schedule() {
  await createDeviceNotifier().schedule({
    id: 'reminder-abc',
    title: 'Title',
    body: 'Body',
    fireAt: 123,
    target,
  });
  const [notification, trigger] =
    notifee.createTriggerNotification.mock.lastCall;
  return { notification, trigger };
}

async function tapsHeardBy(notifier) {
  await new Promise(resolve => setImmediate(resolve));
  const taps = [];
  notifier.onTap(tap => taps.push(tap));
  return taps;
}

it('uses an alarm that needs no permission', async () => {
  expect((await schedule()).trigger).toMatchObject({
    timestamp: 123,
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
});

it('creates the channel that it names', async () => {
  const { android } = (await schedule()).notification;
  expect(notifee.createChannel).toHaveBeenCalledWith(
    expect.objectContaining({ id: android.channelId }),
  );
});

it('names an icon that the Android project has', async () => {
  const { android } = (await schedule()).notification;
  expect(
    existsSync(
      `android/app/src/main/res/drawable-xxhdpi/${android.smallIcon}.png`,
    ),
  ).toBe(true);
});

it('asks for a sound, which is off unless asked for', async () => {
  expect((await schedule()).notification.ios.sound).toBe('default');
  expect(notifee.createChannel.mock.lastCall[0].sound).toBe('default');
});

it('opens the app when pressed', async () => {
  expect((await schedule()).notification.android.pressAction).toEqual({
    id: 'default',
  });
});

it.each([
  ['NOT_DETERMINED', false],
  ['DENIED', false],
  ['AUTHORIZED', true],
  ['PROVISIONAL', true],
])('takes %s as permitted: %s', async (status, permitted) => {
  notifee.requestPermission.mockResolvedValueOnce({
    authorizationStatus: AuthorizationStatus[status],
  });
  expect(await createDeviceNotifier().requestPermission()).toBe(permitted);
});

it.each(['onForegroundEvent', 'onBackgroundEvent'])(
  'holds a press from %s until the app listens',
  async source => {
    const { notification } = await schedule();
    const notifier = createDeviceNotifier();
    const [handle] = notifee[source].mock.lastCall;
    await handle({ type: EventType.PRESS, detail: { notification } });
    expect(await tapsHeardBy(notifier)).toEqual([target]);
  },
);

it('asks for the tap that launched the app, on Android only', async () => {
  const { notification } = await schedule();
  notifee.getInitialNotification.mockResolvedValueOnce({ notification });
  expect(await tapsHeardBy(createDeviceNotifier())).toEqual(
    Platform.select({ android: [target], ios: [] }),
  );
});
