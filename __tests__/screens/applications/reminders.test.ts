import { act, screen } from '@testing-library/react-native';
import { anApplication } from '../../../dev/builders';
import { createPhone } from '../../../dev/standIns/phone';
import { renderApp } from '../../../test/renderApp';
import { openEditor, openTracker } from '../../../test/tracking';
import { goBack, pickDate, tap, type } from '../../../test/user';

async function remindOn(date, phone) {
  const app = await openEditor({}, { phone, now: '2027-01-08T14:00' });
  await pickDate('Reminder date', date);
  await tap('Save');
  return app;
}

it('asks for permission at the first reminder', async () => {
  const { phone } = await remindOn(
    '2027-01-09',
    createPhone({ askedToNotify: false }),
  );
  expect(phone.state().pending).toHaveLength(1);
});

describe('a reminder that cannot fire is saved, and says so,', () => {
  it('when its time has passed', async () => {
    const app = await remindOn('2027-01-08');
    expect((await app.application()).remindOn).toBe('2027-01-08');
    expect(
      screen.getByText(/will not fire: 9am on that day has passed/),
    ).toBeOnTheScreen();
  });

  it('when permission is refused', async () => {
    const app = await remindOn(
      '2027-01-09',
      createPhone({ allowsNotifications: false }),
    );
    expect((await app.application()).remindOn).toBe('2027-01-09');
    expect(
      screen.getByText(/will not fire: notifications are turned off/),
    ).toBeOnTheScreen();
  });

  it('when the phone fails to schedule it', async () => {
    const phone = createPhone();
    jest
      .spyOn(phone.services.notifier, 'schedule')
      .mockRejectedValue(new Error('no alarms'));
    const app = await remindOn('2027-01-09', phone);
    expect((await app.application()).remindOn).toBe('2027-01-09');
    expect(
      screen.getByText(/would not schedule a notification/),
    ).toBeOnTheScreen();
  });
});

describe('tapping a reminder', () => {
  async function launchFromReminder(id) {
    const phone = createPhone();
    phone.tapNotification({ kind: 'application', id });
    await renderApp({
      phone,
      data: { applications: [anApplication({ name: 'Book Grant' })] },
    });
  }

  it('opens its application from a cold start', async () => {
    await launchFromReminder('Book Grant');
    expect(screen.getByRole('heading', { name: 'Book Grant' })).toBeVisible();
  });

  it('opens the tracker when its application has gone', async () => {
    await launchFromReminder('deleted');
    expect(screen.getByText('Requested, undecided')).toBeOnTheScreen();
  });

  it('keeps unsaved edits to another application', async () => {
    const { phone } = await openTracker([
      anApplication({ name: 'First' }),
      anApplication({ name: 'Second' }),
    ]);
    await tap(/^First/);
    await type('Notes', 'Half a thought');

    act(() => phone.tapNotification({ kind: 'application', id: 'Second' }));
    expect(screen.getByRole('heading', { name: 'Second' })).toBeVisible();

    await goBack();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Half a thought');
  });
});
