import { screen } from '@testing-library/react-native';
import { seed } from '../../dev/seed';
import { memoryFile, toBase64 } from '../../dev/standIns/databaseFile';
import { createPhone } from '../../dev/standIns/phone';
import { EVERYTHING } from '../../test/everything';
import { renderApp } from '../../test/renderApp';
import { runSql, sqlStorage } from '../../test/sqlStorage';
import { button, openTab, tap } from '../../test/user';

const PAGE = 4_096;

const DAMAGE = {
  'a garbage file': bytes => bytes.map((_, index) => index * 7),
  'a cut-off file': bytes => bytes.slice(0, 2.5 * PAGE),
  'a zeroed page': bytes => bytes.fill(0, 5 * PAGE, 6 * PAGE),
};

async function fullFile() {
  const file = memoryFile();
  await seed(await (await sqlStorage(file)).open(), EVERYTHING);
  return file;
}

async function launchDamaged(damage = DAMAGE['a zeroed page'], phone) {
  const file = await fullFile();
  const healthy = file.read();
  file.write(damage(file.read()));
  const damaged = toBase64(file.read());
  return {
    ...(await renderApp({ storage: await sqlStorage(file), phone })),
    file,
    healthy,
    damaged,
  };
}

it.each(Object.keys(DAMAGE))(
  'reaches the recovery screen with %s left as it was',
  async kind => {
    const { file, damaged } = await launchDamaged(DAMAGE[kind]);
    expect(screen.getByText("We can't open your saved data")).toBeVisible();
    expect(toBase64(file.read())).toBe(damaged);
  },
);

it('leaves pending reminders alone', async () => {
  const { phone } = await launchDamaged(
    undefined,
    createPhone({ pending: [{ id: 'reminder-1' }] }),
  );
  expect(phone.state().pending).toHaveLength(1);
});

it('carries on when trying again works', async () => {
  const { file, healthy } = await launchDamaged();
  file.write(healthy);
  await tap('Try again');
  expect(button('See full result')).toBeVisible();
});

it('exports the file byte for byte', async () => {
  const { phone, damaged } = await launchDamaged();
  await tap('Export the file');
  expect(phone.state().sharedFiles[0].contents).toBe(damaged);
});

it('resets only after a confirmation', async () => {
  const { file, damaged } = await launchDamaged();
  await tap('Reset and start afresh');
  expect(toBase64(file.read())).toBe(damaged);
  await tap('Delete everything');
  expect(screen.getByText('See where you stand')).toBeVisible();
});

it('keeps Emergency one tap away', async () => {
  await launchDamaged();
  await tap('Need help now?');
  expect(screen.getByText('StepChange')).toBeVisible();
});

it('leaves a database from a newer app untouched, and says why', async () => {
  const file = await fullFile();
  await runSql(file, 'PRAGMA user_version = 999');
  const before = toBase64(file.read());
  await renderApp({ storage: await sqlStorage(file) });
  expect(screen.getByText(/saved by a newer version/)).toBeVisible();
  expect(toBase64(file.read())).toBe(before);
});

it('keeps Emergency in reach when a screen fails to draw', async () => {
  // React logs the error that it hands to the boundary.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderApp({ data: {}, catalogue: { discounts: null } });
  await openTab('Discounts');
  await tap('Need help now?');
  expect(screen.getByText('StepChange')).toBeVisible();
});
