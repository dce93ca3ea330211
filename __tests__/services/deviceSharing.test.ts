import fs from 'node:fs';
import { Share } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import FileShare from 'react-native-share';
import { deviceSharing } from '../../src/services/device/deviceSharing';

jest.mock('react-native-blob-util', () =>
  require('../../test/nativeFiles').nativeFiles(),
);
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const CACHE = BlobUtil.fs.dirs.CacheDir;
const PATH = `${CACHE}/exports/data.json`;

const share = contents =>
  deviceSharing.shareFiles([
    {
      name: 'data.json',
      mimeType: 'application/json',
      encoding: 'utf8',
      contents,
    },
  ]);

afterAll(() => fs.rmSync(CACHE, { recursive: true }));

it('shares a file from the cache, and does not count cancelling as a failure', async () => {
  await share('{}');
  expect(FileShare.open).toHaveBeenCalledWith({
    url: `file://${PATH}`,
    type: 'application/json',
    failOnCancel: false,
  });
});

it('overwrites an earlier export', async () => {
  await share('"first, and longer"');
  await share('"£ 🎓"');
  expect(fs.readFileSync(PATH, 'utf8')).toBe('"£ 🎓"');
});

it('clears what it wrote', async () => {
  await share('{}');
  await deviceSharing.clearFiles();
  expect(fs.readdirSync(CACHE)).toEqual([]);
});

it('shares text through the built-in sheet', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
  await deviceSharing.shareText('My budget');
  expect(Share.share).toHaveBeenCalledWith({ message: 'My budget' });
});
