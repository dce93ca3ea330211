const { execFileSync } = require('node:child_process');
const { mkdirSync, readFileSync, statSync } = require('node:fs');
const { relative } = require('node:path');

const PLATFORMS = ['android', 'ios'];
const HERMESC = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function reactNative(...args) {
  return execFileSync(
    process.execPath,
    ['node_modules/react-native/cli.js', ...args],
    { encoding: 'utf8' },
  );
}

/** Bundles and compiles the app with the flags that Gradle and Xcode use for a release. */
function buildRelease(platform) {
  mkdirSync('build', { recursive: true });
  const bundle = `build/${platform}.bundle`;
  const bytecode = `build/${platform}.hbc`;
  reactNative(
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=true',
    '--assets-dest=build/assets',
    '--reset-cache',
    '--entry-file=index.js',
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${bundle}.map`,
  );
  execFileSync(
    `node_modules/hermes-compiler/hermesc/${HERMESC[process.platform]}`,
    [
      '-O',
      '-w',
      '-emit-binary',
      '-output-source-map',
      `-out=${bytecode}`,
      bundle,
    ],
  );
  const { sources } = JSON.parse(readFileSync(`${bundle}.map`, 'utf8'));
  return {
    bytes: statSync(bytecode).size,
    sources: sources.map(source => relative('.', source).replaceAll('\\', '/')),
  };
}

module.exports = { PLATFORMS, buildRelease, reactNative };
