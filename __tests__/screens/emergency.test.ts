import { act, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { aProfile, aScan } from '../../dev/builders';
import { createPhone } from '../../dev/standIns/phone';
import { bundledCatalogue } from '../../src/services/bundledCatalogue';
import { aFund } from '../../test/funds';
import { renderApp } from '../../test/renderApp';
import {
  button,
  card,
  openTab,
  pickUniversity,
  press,
  tap,
} from '../../test/user';

async function openEmergency(universityId, options = {}) {
  const profile = universityId && aProfile({ universityId });
  const app = await renderApp({
    now: '2027-01-08T21:00',
    data: { profile },
    ...options,
  });
  await openTab('Emergency');
  return app;
}

async function unfoldEverything() {
  for (const more of screen.getAllByText('More')) {
    await press(more);
  }
}

describe('calls and texts', () => {
  it('reach Samaritans in two taps from a fresh install, offline', async () => {
    const { phone } = await renderApp({
      phone: createPhone({ online: false }),
    });
    await tap('Need help now?');
    await tap(/Samaritans/);
    expect(phone.state().opened).toEqual(['tel:116123']);
  });

  it('reach Shout offline, with its keyword', async () => {
    const { phone } = await openEmergency(null, {
      phone: createPhone({ online: false }),
    });
    await tap(/Shout/);
    expect(phone.state().opened).toEqual([
      Platform.select({
        ios: 'sms:85258&body=SHOUT',
        android: 'sms:85258?body=SHOUT',
      }),
    ]);
  });

  it('show the number to copy when dialling fails', async () => {
    const { phone } = await openEmergency(null);
    jest.spyOn(phone.services.links, 'open').mockResolvedValue(false);
    await tap(/Call 999/);
    expect(screen.getByText('999').props.selectable).toBe(true);
  });
});

describe('at 9pm on a Friday', () => {
  it.each([
    ['Help through Hardship', 'Opens Monday 9am'],
    ['National Debtline', 'Opens Saturday 9.30am'],
    ['CALM', 'Open now'],
  ])('%s reads "%s"', async (title, status) => {
    await openEmergency('leeds');
    expect(within(card(title)).getByText(status)).toBeVisible();
  });

  it('a line with unknown hours claims nothing', async () => {
    await openEmergency('ulster');
    expect(card('Advice NI')).not.toHaveTextContent(/Open/);
  });

  it('a line closes while the screen is left open', async () => {
    const { clock } = await openEmergency('leeds');
    clock.time = '2027-01-09T00:00';
    act(() => jest.advanceTimersByTime(30_000));
    expect(card('CALM')).toHaveTextContent(/Opens today 5pm/);
  });
});

describe('nations', () => {
  it('offers a student in Belfast their own lines', async () => {
    await openEmergency('queens-belfast');
    expect(screen.getByText('Lifeline (Northern Ireland)')).toBeVisible();
    expect(screen.getByText('Advice NI')).toBeVisible();
  });

  it('offers a student in Belfast nothing that is only for England', async () => {
    await openEmergency('queens-belfast');
    await unfoldEverything();
    const englandOnly = bundledCatalogue.contacts.filter(
      ({ nations }) => nations.join() === 'england',
    );
    expect(
      englandOnly.filter(({ title }) => screen.queryByText(title)),
    ).toEqual([]);
  });

  it('can be switched', async () => {
    await openEmergency('leeds');
    await tap('Showing help for: England');
    await tap('Wales', 'radio');
    expect(screen.getByText('NHS 111 Wales, option 2')).toBeVisible();
  });

  it('are named on each contact when none is known', async () => {
    await openEmergency(null);
    expect(card('Help through Hardship')).toHaveTextContent(
      /England and Wales/,
    );
  });
});

it('puts every public funds note before its link', async () => {
  await openEmergency(null);
  await unfoldEverything();
  for (const { title, publicFundsNote } of bundledCatalogue.contacts.filter(
    contact => contact.publicFundsNote,
  )) {
    const texts = within(card(title))
      .getAllByText(/./)
      .map(text => text.props.children);
    expect(texts.slice(0, texts.indexOf('Website'))).toContain(publicFundsNote);
  }
});

it('takes the screen reader along when a chip jumps to a section', async () => {
  await openEmergency(null);
  await tap('Debt');
  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(
    expect.anything(),
    'focus',
  );
});

describe('hardship', () => {
  const LOAN = aFund({
    name: 'Quick Loan',
    universityId: 'leeds',
    type: 'emergency',
    repayable: true,
  });
  const catalogue = { funds: [LOAN] };

  it("marks the university's loan as repayable", async () => {
    await openEmergency('leeds', { catalogue });
    expect(card('Quick Loan')).toHaveTextContent(/Loan: you repay it/);
  });

  it('can be tracked from here', async () => {
    const app = await openEmergency('leeds', { catalogue });
    await press(within(card('Quick Loan')).getByText('Track application'));
    expect((await app.stored()).applications).toMatchObject([
      { name: 'Quick Loan' },
    ]);
  });

  it('says what to search for when no hardship fund is listed', async () => {
    await openEmergency('leeds', { catalogue });
    expect(card('Ask about a hardship fund')).toHaveTextContent(
      /search their site for "hardship fund".*Open university site/,
    );
  });

  it('lets a student with no profile pick a university', async () => {
    await openEmergency(null, { catalogue });
    await pickUniversity('university of leeds', /^University of Leeds/);
    expect(screen.getByText('Quick Loan')).toBeVisible();
  });
});

describe('guides', () => {
  it.each([
    'I have no food',
    'My loan is late',
    "I can't pay my rent",
    "I'm being chased for debt",
    'Asking your university for help',
  ])('"%s" can make a call offline', async title => {
    const { phone } = await openEmergency('leeds', {
      phone: createPhone({ online: false }),
    });
    await tap(title);
    await press(screen.getAllByText('Call')[0]);
    expect(phone.state().opened).toEqual([expect.stringMatching(/^tel:\d+$/)]);
  });

  it('offer to share the budget when there is a scan', async () => {
    await openEmergency(null, { data: { scans: [aScan()] } });
    await tap('Asking your university for help');
    expect(button('Share my budget')).toBeVisible();
  });

  it("name the student finance body of the student's home nation", async () => {
    await openEmergency(null, {
      data: {
        profile: aProfile({ universityId: 'leeds', homeNation: 'wales' }),
      },
    });
    await tap('My loan is late');
    expect(screen.getByText('Student Finance Wales')).toBeVisible();
    expect(screen.queryByText('Student Finance England')).toBeNull();
  });
});
