import { source as axeSource } from 'axe-core';
import { openPreview } from './preview';

const STUDENT = 'Care-experienced, in Scotland';

/** Each route is a starting point from the panel, then taps. Axe checks every screen on the way. */
const ROUTES = {
  onboarding: ['Fresh install', 'Skip', /^University:/],
  scan: [
    'First-year in halls',
    'Rescan',
    'Next',
    'Next',
    'Next',
    'See my result',
    'How we worked this out',
    'Fix subscriptions',
  ],
  history: [STUDENT, 'Scan history', /^Delete scan/],
  'make it last': [STUDENT, 'Work out my daily amount', 'Work it out'],
  bursaries: [STUDENT, ['Bursaries', 'tab'], /Likely/, 'Track application'],
  tracker: [STUDENT, /My applications/, 'Add a fund of your own'],
  discounts: [STUDENT, ['Discounts', 'tab'], /^Spotify/],
  emergency: [STUDENT, ['Emergency', 'tab'], 'More', 'I have no food'],
  settings: [STUDENT, 'Settings', 'About Termpenny'],
  recovery: ['Damage the database'],
};

async function seriousFaults(page) {
  await page.locator('#phone').getByRole('heading').first().waitFor();
  const { violations } = await page.evaluate(
    `${axeSource}; axe.run({ exclude: '#panel' })`,
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

describe.each(['light', 'dark'])(
  'in %s mode, axe finds nothing serious',
  colorScheme => {
    it.each(Object.keys(ROUTES))('in %s', async route => {
      const [start, ...taps] = ROUTES[route];
      const app = await openPreview(colorScheme);
      await app.loadFromPanel(start);
      const faults = await seriousFaults(app.page);
      for (const target of taps) {
        await app.tap(...[target].flat());
        faults.push(...(await seriousFaults(app.page)));
      }
      expect(faults).toEqual([]);
    });
  },
);
