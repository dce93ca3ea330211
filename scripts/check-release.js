// Checks all that can be checked of a release without Apple's or Android's SDK.
const assert = require('node:assert/strict');
const { readdirSync } = require('node:fs');
const { dependencies } = require('../package.json');
const { PLATFORMS, buildRelease, reactNative } = require('./releaseBundle');

const MAX_BYTECODE_BYTES = 2_800_000;
const NOT_FOR_RELEASE =
  /^(dev|test|__tests__|e2e|bench)\/|node_modules\/(react-native-web|react-dom|sql\.js|zod)\//;

const isNative = name =>
  readdirSync(`node_modules/${name}`).some(
    entry => entry === 'android' || entry.endsWith('.podspec'),
  );
const nativeLibraries = Object.keys(dependencies).filter(
  name => name !== 'react-native' && isNative(name),
);
const autolinked = JSON.parse(reactNative('config')).dependencies;

for (const platform of PLATFORMS) {
  const unlinked = nativeLibraries.filter(
    name => !autolinked[name]?.platforms[platform],
  );
  assert.deepEqual(unlinked, [], `Not autolinked on ${platform}: ${unlinked}`);

  const { bytes, sources } = buildRelease(platform);
  console.log(
    `${platform}: ${(bytes / 1e6).toFixed(3)} MB of bytecode, ${nativeLibraries.length} native libraries autolinked`,
  );
  assert.ok(
    bytes <= MAX_BYTECODE_BYTES,
    `The ${platform} bytecode is over its limit`,
  );

  const strays = sources.filter(source => NOT_FOR_RELEASE.test(source));
  assert.deepEqual(strays, [], `In the ${platform} release: ${strays}`);
}
