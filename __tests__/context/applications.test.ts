import fc from 'fast-check';
import {
  changeApplication,
  deleteApplication,
  trackFund,
} from '../../src/context/applicationsSlice';
import {
  changeStatus,
  NEXT_STATUSES,
  undoLastChange,
} from '../../src/domain/applications/status';
import { fromCatalogue } from '../../src/domain/applications/tracking';
import { aFund } from '../../test/funds';
import { holds } from '../../test/property';
import { startStore } from '../../test/store';

const track = (name = 'Fund') => trackFund(fromCatalogue(aFund({ name })));

it('makes one application from two taps', async () => {
  const app = await startStore();
  await Promise.all([app.run(track()), app.run(track())]);
  expect((await app.stored()).applications).toHaveLength(1);
});

it('starts a new application when the last one is closed', async () => {
  const app = await startStore();
  const first = await app.run(track());
  await app.run(
    changeApplication(first, (current, today) =>
      changeStatus(current, 'rejected', today),
    ),
  );
  expect(await app.run(track())).not.toBe(first);
});

it('keeps both of two changes made at the same moment', async () => {
  const app = await startStore();
  const id = await app.run(track());
  const change = fields =>
    app.run(changeApplication(id, current => ({ ...current, ...fields })));
  await Promise.all([change({ notes: 'A' }), change({ reference: 'B' })]);
  expect((await app.stored()).applications).toMatchObject([
    { notes: 'A', reference: 'B' },
  ]);
});

describe('after any run of creates, edits, status changes, undos and deletes', () => {
  const DAYS = [null, '2027-01-07', '2027-01-08', '2027-01-09', '2027-03-29'];
  const pick = (items, number) => items[number % items.length];

  const ACTIONS = {
    create: (_, { number }) => track(`Fund ${number % 4}`),
    edit: (id, { number, notes }) =>
      changeApplication(id, current => ({
        ...current,
        notes,
        remindOn: pick(DAYS, number),
      })),
    move: (id, { number }) =>
      changeApplication(id, (current, today) =>
        changeStatus(
          { ...current, awarded: 100 },
          pick(NEXT_STATUSES[current.status], number) ?? current.status,
          today,
        ),
      ),
    undo: id => changeApplication(id, undoLastChange),
    delete: id => deleteApplication(id),
  };

  const steps = fc.record({
    action: fc.constantFrom(
      'create',
      'edit',
      'edit',
      'edit',
      'move',
      'move',
      'undo',
      'delete',
    ),
    which: fc.nat(99),
    number: fc.nat(99),
    notes: fc.string({ unit: 'grapheme' }),
  });

  const afterEveryStep = check =>
    holds(
      fc.asyncProperty(
        fc.array(steps, { minLength: 15, maxLength: 25 }),
        async run => {
          const app = await startStore({ now: '2027-01-08T14:00', data: {} });
          for (const step of run) {
            const target = pick(app.state().applications, step.which);
            await app.run(
              ACTIONS[target ? step.action : 'create'](target?.id, step),
            );
            await check(app);
          }
        },
      ),
      25,
    );

  it('exactly the right reminders are scheduled', () =>
    afterEveryStep(({ state, phone }) => {
      const expected = state()
        .applications.filter(
          ({ status, remindOn }) =>
            ['planned', 'applied', 'awaiting'].includes(status) &&
            remindOn > '2027-01-08',
        )
        .map(({ id, remindOn }) => [id, Date.parse(`${remindOn}T09:00`)]);
      const pending = phone
        .state()
        .pending.map(({ target, fireAt }) => [target.id, fireAt]);
      expect(pending.sort()).toEqual(expected.sort());
    }));

  it('reopening the database gives the same applications', () =>
    afterEveryStep(async ({ state, stored }) => {
      expect((await stored()).applications).toEqual(state().applications);
    }));
});
