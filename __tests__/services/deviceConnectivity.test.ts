import { DeviceEventEmitter, NativeModules } from 'react-native';

// The real NetInfo runs here, over a stand-in for its native module.
const getCurrentState = jest.fn();
NativeModules.RNCNetInfo = {
  getCurrentState,
  configure() {},
  addListener() {},
  removeListeners() {},
};
const connectivity =
  require('../../src/services/device/deviceConnectivity').createDeviceConnectivity();

const WIFI = { type: 'wifi', isConnected: true };
const NONE = { type: 'none', isConnected: false };

it('makes no request to test the connection', async () => {
  const request = jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValue({ status: 204 });
  getCurrentState.mockResolvedValue(WIFI);
  await connectivity.isOnline();
  await jest.advanceTimersByTimeAsync(120_000);
  expect(request).not.toHaveBeenCalled();
});

it.each([
  [WIFI, true],
  [NONE, false],
  [{ type: 'unknown', isConnected: false }, true],
])('takes %j as online: %s', async (state, online) => {
  getCurrentState.mockResolvedValue(state);
  expect(await connectivity.isOnline()).toBe(online);
});

it('reports a reconnection', async () => {
  getCurrentState.mockResolvedValue(NONE);
  await connectivity.isOnline();
  const listener = jest.fn();
  connectivity.onReconnect(listener);
  expect(listener).not.toHaveBeenCalled();

  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', WIFI);
  expect(listener).toHaveBeenCalled();
});

it('lets the link be tried when the phone cannot say', async () => {
  getCurrentState.mockRejectedValue(new Error('no answer'));
  expect(await connectivity.isOnline()).toBe(true);
});
