import { Linking } from 'react-native';
import { deviceLinks } from '../../src/services/device/deviceLinks';

it.each([
  ['opens it', async () => true, true],
  ['answers false', async () => false, false],
  ['rejects', () => Promise.reject(new Error('No app')), false],
])('reports the outcome when the phone %s', async (_, answer, opened) => {
  Linking.openURL.mockImplementation(answer);
  expect(await deviceLinks.open('tel:116123')).toBe(opened);
});
