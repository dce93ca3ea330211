import { readFileSync } from 'node:fs';
import { version } from '../../app.json';
import { FONTS } from '../../src/assets/styles/theme';

const read = path => readFileSync(path, 'utf8');

const MANIFEST = read('android/app/src/main/AndroidManifest.xml');
const INFO_PLIST = read('ios/Termpenny/Info.plist');
const XCODE_PROJECT = read('ios/Termpenny.xcodeproj/project.pbxproj');

it('removes INTERNET from the Android release', () => {
  expect(read('android/app/src/release/AndroidManifest.xml')).toContain(
    '"android.permission.INTERNET" tools:node="remove"',
  );
});

it.each(['react-native-blob-util', '@react-native-community/netinfo'])(
  'keeps or removes by name each permission that %s asks for',
  library => {
    const asked = read(
      `node_modules/${library}/android/src/main/AndroidManifest.xml`,
    ).match(/android\.permission\.\w+/g);
    expect(asked.filter(permission => !MANIFEST.includes(permission))).toEqual(
      [],
    );
  },
);

it('turns Android backup off', () => {
  expect(MANIFEST).toContain('android:allowBackup="false"');
  expect(MANIFEST).toContain(
    'android:dataExtractionRules="@xml/data_extraction_rules"',
  );
});

it.each(['cloud-backup', 'device-transfer'])(
  'keeps the database out of %s',
  route => {
    const rules = read(
      'android/app/src/main/res/xml/data_extraction_rules.xml',
    );
    expect(rules.split(`${route}>`)[1]).toContain(
      '<exclude domain="database" path="." />',
    );
  },
);

it('asks iOS for no protected data', () => {
  expect(INFO_PLIST).not.toMatch(/UsageDescription/);
});

it.each(Object.values(FONTS))('ships %s on both platforms', font => {
  expect(read(`android/app/src/main/assets/fonts/${font}.ttf`)).toBe(
    read(`src/assets/fonts/${font}.ttf`),
  );
  expect(XCODE_PROJECT).toContain(`${font}.ttf in Resources`);
  expect(INFO_PLIST).toContain(`${font}.ttf`);
});

it('has the same version everywhere', () => {
  expect(read('android/app/build.gradle')).toContain(
    `versionName "${version}"`,
  );
  expect(XCODE_PROJECT).toContain(`MARKETING_VERSION = ${version};`);
  expect(JSON.parse(read('package.json')).version).toBe(version);
});
