import BlobUtil from 'react-native-blob-util';

/** Removes a folder and everything in it, if it is there. */
export async function removeFolder(path: string): Promise<void> {
  if (await BlobUtil.fs.exists(path)) {
    await BlobUtil.fs.unlink(path);
  }
}
