import { open } from '@op-engineering/op-sqlite';
import fs from 'node:fs';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import initSqlJs from 'sql.js';
import { seed } from '../../dev/seed';
import { asSqlDatabase } from '../../dev/standIns/sqlJsStorage';
import { createDeviceStorage } from '../../src/services/device/deviceStorage';
import { EVERYTHING } from '../../test/everything';

jest.mock('react-native-blob-util', () =>
  require('../../test/nativeFiles').nativeFiles(),
);
jest.mock('@op-engineering/op-sqlite', () => {
  const root = require('react-native-blob-util').fs.dirs.CacheDir;
  return {
    open: jest.fn(),
    IOS_LIBRARY_PATH: `${root}/ios`,
    ANDROID_DATABASE_PATH: `${root}/android`,
  };
});

const ROOT = BlobUtil.fs.dirs.CacheDir;
const FOLDER = `${ROOT}/${Platform.OS}/termpenny`;

let db;
let storage;
let repository;

beforeEach(async () => {
  const { query } = asSqlDatabase(new (await initSqlJs()).Database());
  const execute = async (sql, params) => ({ rows: await query(sql, params) });
  db = {
    execute: jest.fn(execute),
    transaction: jest.fn(work => work({ execute })),
    close: jest.fn(),
  };
  open.mockImplementation(({ name, location }) => {
    fs.mkdirSync(location, { recursive: true });
    fs.writeFileSync(`${location}/${name}`, 'database');
    fs.writeFileSync(`${location}/${name}-journal`, 'journal');
    return db;
  });
  storage = createDeviceStorage();
  repository = await storage.open();
});

afterAll(() => fs.rmSync(ROOT, { recursive: true }));

it('stores and reads through the driver', async () => {
  await seed(repository, EVERYTHING);
  expect(await repository.read()).toEqual(EVERYTHING);
});

it('sends a write through one transaction', async () => {
  jest.clearAllMocks();
  await repository.saveScan(EVERYTHING.scans[0]);
  expect(db.transaction).toHaveBeenCalledTimes(1);
  expect(db.execute).not.toHaveBeenCalled();
});

it('excludes its folder from backup, on iOS only', () => {
  expect(BlobUtil.ios.excludeFromBackupKey.mock.calls).toEqual(
    Platform.select({ ios: [[FOLDER]], android: [] }),
  );
});

it('closes the last connection before opening again', async () => {
  await storage.open();
  expect(db.close).toHaveBeenCalledTimes(1);
});

it('hands over the file and its journal', async () => {
  const files = await storage.rawFiles();
  expect(files.map(file => atob(file.contents))).toEqual([
    'database',
    'journal',
  ]);
});

it('destroys the files, even when they were never opened', async () => {
  await createDeviceStorage().destroy();
  expect(fs.existsSync(FOLDER)).toBe(false);
});
