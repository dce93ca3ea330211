import { anApplication, aScan, monthly } from '../../dev/builders';
import { addDays } from '../../src/domain/calendar';
import { budgetAlert } from '../../src/domain/notifications/budgetAlert';
import { reminders } from '../../src/domain/notifications/reminders';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';

const NOW = new Date('2027-01-08T14:00');
const ALERTS_ON = { ...DEFAULT_SETTINGS, alertsEnabled: true };
const SHORT = aScan({ rent: monthly(22_766) });

describe('the budget alert', () => {
  it('starts off', () => {
    expect(budgetAlert(SHORT, DEFAULT_SETTINGS, NOW)).toBeNull();
  });

  it('needs a scan', () => {
    expect(budgetAlert(undefined, ALERTS_ON, NOW)).toBeNull();
  });

  it('fires only below the threshold', () => {
    expect(
      budgetAlert(aScan({ job: monthly(4_999) }), ALERTS_ON, NOW),
    ).not.toBeNull();
    expect(
      budgetAlert(aScan({ job: monthly(5_000) }), ALERTS_ON, NOW),
    ).toBeNull();
  });

  it("moves to next month once this month's time has passed", () => {
    expect(
      budgetAlert(SHORT, ALERTS_ON, new Date('2027-01-28T18:01')).fireAt,
    ).toBe(Date.parse('2027-02-25T18:00'));
  });

  it('gives the balance and the date of its scan', () => {
    expect(budgetAlert(SHORT, ALERTS_ON, NOW).body).toBe(
      'Going by your scan on 4 Jan, you may end the month £227.66 short.',
    );
  });

  it('has no amount in its title', () => {
    expect(budgetAlert(SHORT, ALERTS_ON, NOW).title).not.toMatch(/[£\d]/);
  });
});

describe('reminders', () => {
  it('fire at 9am local time on their own day', () => {
    expect(
      reminders([anApplication({ remindOn: '2027-03-29' })], NOW)[0].fireAt,
    ).toBe(Date.parse('2027-03-29T08:00Z'));
  });

  it('never name the fund or its provider', () => {
    const [{ title, body }] = reminders(
      [anApplication({ remindOn: '2027-01-09' })],
      NOW,
    );
    expect(title + body).not.toMatch(/sample|hardship/i);
  });

  it('are limited to the soonest 40', () => {
    const applications = Array.from({ length: 45 }, (_, index) =>
      anApplication({ remindOn: addDays('2027-03-17', -index) }),
    );
    const scheduled = reminders(applications, NOW);
    expect(scheduled).toHaveLength(40);
    expect(scheduled[0].fireAt).toBe(Date.parse('2027-02-01T09:00'));
  });
});
