// Starts the preview and a browser for the end-to-end tests and the benchmark.
const { execFileSync, spawn } = require('node:child_process');
const { once } = require('node:events');
const { createServer } = require('node:net');
const { setTimeout: sleep } = require('node:timers/promises');
const { chromium } = require('playwright-core');

async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

async function startMetro() {
  const port = await freePort();
  const origin = `http://127.0.0.1:${port}`;
  const args = [
    'start',
    '--host=127.0.0.1',
    `--port=${port}`,
    '--config=dev/metro.config.js',
  ];
  const metro = spawn(
    process.execPath,
    ['node_modules/react-native/cli.js', ...args],
    {
      // Jest sets this to "test", and Metro will not start with that.
      env: { ...process.env, NODE_ENV: 'development' },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  const stop = () => metro.kill();
  for (let seconds = 0; seconds < 120 && metro.exitCode === null; seconds++) {
    await sleep(1000);
    if (await fetch(`${origin}/status`).catch(() => false)) {
      return { origin, stop };
    }
  }
  stop();
  throw new Error('Metro did not start');
}

/** Uses the `chromium` on the PATH, or the browser that CHROMIUM names. */
function launchChromium(args = []) {
  const executablePath =
    process.env.CHROMIUM ??
    execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
  return chromium.launch({ executablePath, args });
}

module.exports = { launchChromium, startMetro };
