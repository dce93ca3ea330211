import { anApplication, aScan } from '../../dev/builders';
import {
  changeApplication,
  deleteApplication,
} from '../../src/context/applicationsSlice';
import { readClock } from '../../src/context/clockSlice';
import { startStore } from '../../test/store';

const applications = [anApplication({ id: 'one', remindOn: '2027-01-08' })];
const remindOn = date =>
  changeApplication('one', current => ({ ...current, remindOn: date }));

async function scheduleOn7January(data) {
  const app = await startStore({ now: '2027-01-07T12:00', data });
  return {
    run: app.run,
    pendingTimes: () =>
      app.phone.state().pending.map(({ fireAt }) => new Date(fireAt)),
    openAt(time) {
      app.clock.time = time;
      return app.run(readClock());
    },
  };
}

it('leaves nothing pending after a reminder is moved, then deleted', async () => {
  const app = await scheduleOn7January({ applications });
  await app.run(remindOn('2027-01-09'));
  expect(app.pendingTimes()).toEqual([new Date('2027-01-09T09:00')]);
  await app.run(deleteApplication('one'));
  expect(app.pendingTimes()).toEqual([]);
});

it('keeps a reminder that the phone is late in delivering', async () => {
  const app = await scheduleOn7January({ applications });
  await app.openAt('2027-01-08T09:05');
  expect(app.pendingTimes()).toEqual([new Date('2027-01-08T09:00')]);
});

it("keeps a late alert beside next month's", async () => {
  const app = await scheduleOn7January({
    scans: [aScan()],
    settings: { alertsEnabled: true },
  });
  await app.openAt('2027-01-28T18:05');
  expect(app.pendingTimes()).toEqual([
    new Date('2027-01-28T18:00'),
    new Date('2027-02-25T18:00'),
  ]);
});

it('cancels a reminder that is moved to a time just passed', async () => {
  const app = await scheduleOn7January({ applications });
  await app.run(remindOn('2027-01-20'));
  await app.openAt('2027-01-08T09:05');
  await app.run(remindOn('2027-01-08'));
  expect(app.pendingTimes()).toEqual([]);
});
