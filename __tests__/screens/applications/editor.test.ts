import { screen } from '@testing-library/react-native';
import { memoryStorage } from '../../../test/memoryStorage';
import { openEditor } from '../../../test/tracking';
import {
  button,
  choose,
  goBack,
  option,
  pickDate,
  row,
  tap,
  type,
} from '../../../test/user';

const NOTES_OF_1000 = ' "it\'s"\n🎓 '.repeat(100);

it('saves the details', async () => {
  const app = await openEditor();
  await pickDate('Your deadline', '2027-02-01');
  await pickDate('Date applied', '2027-01-06');
  await type('Amount requested', '£1,200');
  await type('Reference number', 'HF-42');
  await tap('Save');
  expect(await app.application()).toMatchObject({
    deadline: '2027-02-01',
    appliedOn: '2027-01-06',
    requested: 120_000,
    reference: 'HF-42',
  });
});

it('gives back 1,000 characters of notes unchanged', async () => {
  const app = await openEditor();
  await type('Notes', NOTES_OF_1000);
  await tap('Save');
  expect((await app.application()).notes).toBe(NOTES_OF_1000);
});

it('refuses 1,001 characters of notes', async () => {
  await openEditor();
  await type('Notes', `${NOTES_OF_1000}!`);
  await tap('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(
    'Use 1,000 characters at most. This is 1 too many.',
  );
});

it('refuses a date applied that is in the future', async () => {
  await openEditor();
  await pickDate('Date applied', '2027-01-09');
  await tap('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(/future/);
});

it("corrects the name of the student's own fund", async () => {
  const app = await openEditor();
  await type('Fund name', 'Church fund');
  await tap('Save');
  expect((await app.application()).name).toBe('Church fund');
});

it('counts the wait from an earlier "Awaiting since"', async () => {
  await openEditor({ status: 'awaiting' });
  await pickDate('Awaiting since', '2026-11-20');
  await tap('Save');
  expect(screen.getByText('Time to chase')).toBeOnTheScreen();
});

it('counts the day to chase from an unsaved "Awaiting since"', async () => {
  await openEditor({ status: 'awaiting' });
  await pickDate('Awaiting since', '2026-12-21');
  await tap('The day to chase');
  expect(button('Reminder date: 19 Jan 2027')).toBeVisible();
});

it('asks for an "Awaiting since" that has been cleared', async () => {
  await openEditor({ status: 'awaiting' });
  await tap('Clear awaiting since');
  await tap('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(/Choose the day/);
});

it('asks before leaving unsaved edits', async () => {
  await openEditor();
  await type('Notes', 'Ring on Monday');
  await goBack();
  await tap('Keep editing');
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Ring on Monday');
});

it('keeps the edits when the write fails', async () => {
  const storage = memoryStorage();
  await openEditor({}, { storage });
  jest
    .spyOn(storage.repository, 'saveApplication')
    .mockRejectedValue(new Error('disk full'));
  await type('Notes', 'Ring on Monday');
  await tap('Save');
  expect(screen.getByText(/couldn't save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Ring on Monday');
});

it('returns to the list after deleting, even with unsaved edits', async () => {
  await openEditor();
  await type('Notes', 'Never mind');
  await tap('Delete application');
  await tap('Delete');
  expect(screen.getByText('No applications yet')).toBeVisible();
});

describe('status', () => {
  it('fills in today on becoming applied', async () => {
    await openEditor();
    await tap('Mark as applied');
    expect(button('Date applied: 8 Jan 2027')).toBeVisible();
  });

  it('records an award that is more than the request', async () => {
    const app = await openEditor({ requested: 10_000 });
    await choose('Status', 'Awarded');
    await type('Amount awarded', '250');
    await tap('Save');
    expect(await app.application()).toMatchObject({
      status: 'awarded',
      awarded: 25_000,
    });
  });

  it('can go elsewhere after "Awarded" was tapped by mistake', async () => {
    const app = await openEditor();
    await choose('Status', 'Awarded');
    await choose('Status', 'Awaiting');
    expect(await app.application()).toMatchObject({
      status: 'awaiting',
      awarded: null,
    });
  });

  it('undoes the last change without losing other edits', async () => {
    await openEditor();
    await tap('Mark as applied');
    await type('Notes', 'Not sent after all');
    await tap('Undo last change');
    expect(option('Status', 'Planned')).toBeChecked();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue(
      'Not sent after all',
    );
  });

  it('still guards those edits after an undo', async () => {
    await openEditor();
    await tap('Mark as applied');
    await type('Notes', 'Not sent after all');
    await tap('Undo last change');
    await goBack();
    expect(screen.getByText('Leave without saving?')).toBeVisible();
  });

  it('leaves nothing unsaved after undoing an award', async () => {
    const history = [
      { status: 'awaiting', on: '2027-01-04' },
      { status: 'awarded', on: '2027-01-05' },
    ];
    await openEditor({ history, awarded: 5_000 });
    await tap('Undo last change');
    await goBack();
    expect(screen.getByRole('heading', { name: 'Awaiting' })).toBeOnTheScreen();
  });

  it('points a rejection to an appeal, other matches and Emergency', async () => {
    await openEditor({ status: 'rejected' });
    for (const name of [
      'I have appealed',
      'See other matches',
      'Get emergency help',
    ]) {
      expect(button(name)).toBeVisible();
    }
  });

  it('dates an appeal in the history', async () => {
    await openEditor({ status: 'rejected' });
    await tap('I have appealed');
    expect(row('Appealed')).toHaveTextContent(/8 Jan 2027/);
  });
});

describe('evidence', () => {
  const RENT = { label: 'Proof of rent', ready: false, suggested: false };
  let app;
  beforeEach(async () => {
    app = await openEditor({ evidence: [RENT] });
  });

  it('is saved as soon as it is ticked', async () => {
    await tap('Proof of rent', 'checkbox');
    expect((await app.application()).evidence).toEqual([
      { ...RENT, ready: true },
    ]);
  });

  it('can be removed', async () => {
    await tap('Remove Proof of rent');
    expect((await app.application()).evidence).toEqual([]);
  });

  it.each(['Add to checklist', 'Save'])(
    'gains a typed document on "%s"',
    async action => {
      await type('Add a document', 'Payslip');
      await tap(action);
      expect((await app.application()).evidence).toEqual([
        RENT,
        { ...RENT, label: 'Payslip' },
      ]);
    },
  );
});
