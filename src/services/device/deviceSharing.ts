import { Share } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import FileShare from 'react-native-share';
import type { SharedFile, Sharing } from '../sharing';
import { removeFolder } from './folders';

// Android's share provider can read only the cache.
const FOLDER = `${BlobUtil.fs.dirs.CacheDir}/exports`;

export const deviceSharing: Sharing = {
  async shareText(message) {
    await Share.share({ message });
  },

  async shareFiles(files) {
    if (!(await BlobUtil.fs.exists(FOLDER))) {
      await BlobUtil.fs.mkdir(FOLDER);
    }
    const urls = await Promise.all(files.map(write));
    await FileShare.open({
      ...(urls.length === 1 ? { url: urls[0] } : { urls }),
      type: files[0].mimeType,
      failOnCancel: false,
    });
  },

  clearFiles: () => removeFolder(FOLDER),
};

async function write({
  name,
  contents,
  encoding,
}: SharedFile): Promise<string> {
  const path = `${FOLDER}/${name}`;
  await BlobUtil.fs.writeFile(path, contents, encoding);
  return `file://${path}`;
}
