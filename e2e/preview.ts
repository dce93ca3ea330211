import { launchChromium } from '../dev/automation';

let browser;

beforeEach(async () => {
  browser = await launchChromium();
});

afterEach(() => browser.close());

/** Opens a fresh install, beside the preview's panel. */
export async function openPreview(colorScheme = 'light') {
  const page = await browser.newPage({
    colorScheme,
    reducedMotion: 'reduce',
    viewport: { width: 1000, height: 880 },
  });
  const requests = [];
  const errors = [];
  page.on('request', request => requests.push(request.url()));
  page.on('websocket', socket => requests.push(socket.url()));
  page.on('pageerror', error => errors.push(error.message));
  page.on(
    'console',
    message => message.type() === 'error' && errors.push(message.text()),
  );
  await page.goto(`${process.env.PREVIEW_ORIGIN}/dev/`, { timeout: 0 });

  const tap = (name, role = 'button') =>
    page.getByRole(role, { name, exact: true }).first().click();
  return {
    page,
    requests,
    errors,
    tap,
    type: (name, text) =>
      page.getByRole('textbox', { name, exact: true }).fill(text),
    loadFromPanel: name => Promise.all([page.waitForEvent('load'), tap(name)]),
    /** Waits for the text to show, and says whether it did. */
    shows: text =>
      page
        .getByText(text)
        .filter({ visible: true })
        .first()
        .waitFor()
        .then(
          () => true,
          () => false,
        ),
  };
}
