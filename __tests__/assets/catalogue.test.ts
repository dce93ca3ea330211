import { aProfile } from '../../dev/builders';
import sources from '../../docs/catalogue-sources.json';
import { unlistedHardshipFund } from '../../src/domain/applications/tracking';
import {
  AREAS,
  sectionContacts,
  SECTIONS,
} from '../../src/domain/emergency/contacts';
import {
  includesHardshipFund,
  urgentFunds,
} from '../../src/domain/funds/hardship';
import { matchFunds } from '../../src/domain/funds/matching';
import { FEE_STATUSES, STUDY_LEVELS } from '../../src/domain/profile';
import { priceByName } from '../../src/domain/scan/subscriptionPrices';
import { bundledCatalogue as catalogue } from '../../src/services/bundledCatalogue';
import { catalogueSchema, link, phoneNumber } from '../../test/catalogueSchema';

const SOURCED_TABLES = [
  'funds',
  'subscriptionPrices',
  'discounts',
  'contacts',
  'guides',
];

const idsIn = table => catalogue[table].map(row => row.id ?? row.catalogId);
const missingFrom = (table, ids) =>
  ids.filter(id => id !== null && !idsIn(table).includes(id));

it('fits its schema', () => {
  expect(catalogueSchema.safeParse(catalogue).error?.issues).toBeUndefined();
});

it.each(['0808 808 400', '0808-808-4000', '+44 808 808 4000', '99'])(
  'would fail on the number %s',
  number => {
    expect(phoneNumber.safeParse(number).success).toBe(false);
  },
);

it.each([
  'www.gov.uk',
  'https://gov',
  'https://www.gov.uk/a b',
  'https://me@gov.uk',
  'tel:999',
])('would fail on the link %s', url => {
  expect(link.safeParse(url).success).toBe(false);
});

it.each(['universities', ...SOURCED_TABLES])(
  'gives each row of %s its own id',
  table => {
    expect([...new Set(idsIn(table))]).toEqual(idsIn(table));
  },
);

it.each(SOURCED_TABLES)('has a source on record for each row of %s', table => {
  const sourced = Object.keys(sources[table]).filter(
    id => sources[table][id].sources.length > 0,
  );
  expect(sourced.sort()).toEqual(idsIn(table).sort());
});

it('ties funds only to universities that it lists', () => {
  expect(
    missingFrom(
      'universities',
      catalogue.funds.map(fund => fund.universityId),
    ),
  ).toEqual([]);
});

it('names in its guides only contacts that it lists', () => {
  const named = catalogue.guides
    .flatMap(guide => guide.steps)
    .flatMap(step => step.contactIds);
  expect(missingFrom('contacts', named)).toEqual([]);
});

it('gives no two subscriptions the same name', () => {
  const prices = catalogue.subscriptionPrices;
  expect(
    prices.filter(price =>
      [price.name, ...price.aliases].some(
        name => priceByName(prices, name) !== price,
      ),
    ),
  ).toEqual([]);
});

it.each(AREAS)('leads every section with two or three options in %s', area => {
  const counts = SECTIONS.map(
    section => sectionContacts(catalogue.contacts, section, area).best.length,
  );
  expect(counts.filter(count => count < 2 || count > 3)).toEqual([]);
});

// Many directories still list these. docs/catalogue.md says why we do not.
it.each([
  'Papyrus',
  'HOPELINE',
  'Nightline',
  'standalone.org',
  'TheMix',
  'StudentSpace',
  '@samaritans',
  '08000684141',
  '03001022470',
  '88247',
  '07860039967',
  '08088022000',
  '08088084994',
  '08005872750',
  '07860022116',
  '08000886725',
])('leaves out the closed or unconfirmed %s', retired => {
  expect(JSON.stringify(catalogue).replaceAll(' ', '').includes(retired)).toBe(
    false,
  );
});

describe('for every university, level and fee status', () => {
  const today = catalogue.compiledOn;
  const students = catalogue.universities.flatMap(university =>
    STUDY_LEVELS.flatMap(level =>
      FEE_STATUSES.map(feeStatus => ({
        university,
        profile: aProfile({ universityId: university.id, level, feeStatus }),
      })),
    ),
  );

  it('has a hardship fund, or else a site to search for one', () => {
    const stranded = students.filter(({ university, profile }) => {
      const funds = urgentFunds(catalogue.funds, {
        universityId: university.id,
        profile,
        today,
      });
      return (
        !includesHardshipFund(funds) &&
        !unlistedHardshipFund(profile, university).url
      );
    });
    expect(stranded).toEqual([]);
  });

  it('matches at least one fund', () => {
    expect(
      students.filter(
        ({ profile }) =>
          matchFunds(catalogue.funds, { profile, isShort: false, today })
            .length === 0,
      ),
    ).toEqual([]);
  });
});
