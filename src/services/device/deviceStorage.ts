import {
  ANDROID_DATABASE_PATH,
  IOS_LIBRARY_PATH,
  open,
  type DB,
} from '@op-engineering/op-sqlite';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { openRepository } from '../../storage/sqlite/openRepository';
import type { SqlDatabase, SqlValue } from '../../storage/sqlite/sql';
import type { Storage } from '../../storage/storage';
import type { SharedFile } from '../sharing';
import { removeFolder } from './folders';

// A folder of its own, so that the file and its journal are excluded, exported and removed together.
const FOLDER = `${Platform.OS === 'ios' ? IOS_LIBRARY_PATH : ANDROID_DATABASE_PATH}/termpenny`;

export function createDeviceStorage(): Storage {
  let db: DB | null = null;

  function close(): void {
    db?.close();
    db = null;
  }

  return {
    async open() {
      close();
      db = open({ name: 'termpenny.sqlite', location: FOLDER });
      // Android's manifest turns backup off, and there this call would never settle.
      if (Platform.OS === 'ios') {
        // A failure here is not damage, and the next launch tries again.
        await BlobUtil.ios.excludeFromBackupKey(FOLDER).catch(() => {});
      }
      return openRepository(asSqlDatabase(db));
    },

    async destroy() {
      close();
      await removeFolder(FOLDER);
    },

    async rawFiles() {
      close();
      const names = await BlobUtil.fs.ls(FOLDER);
      return Promise.all(names.map(readRawFile));
    },
  };
}

function asSqlDatabase(db: DB): SqlDatabase {
  return {
    async query<Row>(sql: string, params?: SqlValue[]) {
      const { rows } = await db.execute(sql, params);
      return rows as Row[];
    },
    transaction: statements =>
      db.transaction(async transaction => {
        for (const { sql, params } of statements) {
          await transaction.execute(sql, params);
        }
      }),
  };
}

async function readRawFile(name: string): Promise<SharedFile> {
  const contents = await BlobUtil.fs.readFile(`${FOLDER}/${name}`, 'base64');
  return {
    name,
    contents,
    encoding: 'base64',
    mimeType: 'application/octet-stream',
  };
}
