import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { ROLES } from '../access';
import {
  approvalReasons,
  changesBetween,
  linkStateOf,
  OFFER_APPROVALS,
  OFFER_STATUSES,
  offerActions,
  rangePosition,
  reminderTime,
  signatureSchema,
  statusAt,
  suggestedExpiry,
} from '.';

const range = { salaryMin: 58_000, salaryMax: 70_000, currency: 'EUR', payPeriod: 'year' };
const pay = { salary: 66_000, currency: 'EUR', payPeriod: 'year', fieldValues: {}, bodyHtml: null };
const template = {
  allowsEdits: false,
  fields: [
    { key: 'bonus', label: 'Bonus', needsApproval: true },
    { key: 'probation', label: 'Probation', needsApproval: false },
  ],
};
const reasons = (terms, rules = template) => approvalReasons({ ...pay, ...terms }, range, rules, 'en-GB');

describe('approval', () => {
  test('a salary needs approval exactly when it is outside the range, whose ends are inside', () => {
    const salaries = fc.oneof(fc.constantFrom(57_999.99, 58_000, 70_000, 70_000.01), fc.nat(150_000));
    fc.assert(
      fc.property(salaries, (salary) => {
        expect(reasons({ salary }).length > 0).toBe(salary < 58_000 || salary > 70_000);
        expect(rangePosition({ ...pay, salary }, range).share).toSatisfy((share) => share >= 0 && share <= 1);
      }),
    );
  });

  test.each([
    [{ salary: 75_000 }, ['Above the approved €58,000–70,000']],
    [{ currency: 'USD' }, ['Pay was approved in EUR']],
    [{ payPeriod: 'month' }, ['Pay was approved as an amount a year']],
    [{ fieldValues: { bonus: 5000, probation: 6 } }, ['Bonus is included']],
    [{ fieldValues: { bonus: null, probation: 6 } }, []],
    [{ bodyHtml: '<p>Other words</p>' }, ["The letter's text was adjusted"]],
  ])('names the reason for %j', (terms, expected) => expect(reasons(terms)).toEqual(expected));

  test('a template may allow adjusted text', () => {
    expect(reasons({ bodyHtml: '<p>Other words</p>' }, { ...template, allowsEdits: true })).toEqual([]);
  });
});

describe('actions', () => {
  const flags = 'replaced hasProblems needsApproval needsCountersignature mayDecide isHired isOnboarding';
  const situations = fc
    .record({
      status: fc.constantFrom(...OFFER_STATUSES),
      approval: fc.constantFrom(...OFFER_APPROVALS),
      isVoid: fc.boolean(),
      ...Object.fromEntries(flags.split(' ').map((name) => [name, fc.boolean()])),
    })
    .map((offer) => ({
      ...offer,
      sentAt: offer.status === 'draft' ? null : new Date(0),
      voidedAt: offer.status === 'signed' && offer.isVoid ? new Date(0) : null,
    }));
  const always = (check) =>
    fc.assert(
      fc.property(situations, fc.constantFrom(...ROLES), (offer, role) => {
        check(offer, offerActions(offer, { id: 'me', role }), role);
      }),
      { numRuns: 2000 },
    );

  test('only a sound, approved and countersigned draft can be sent', () =>
    always((offer, actions) => {
      if (!actions.includes('send')) return;
      expect(offer).toMatchObject({ status: 'draft', hasProblems: false, needsCountersignature: false });
      expect(offer.needsApproval ? ['approved'] : ['approved', 'none']).toContain(offer.approval);
    }));

  test('nothing changes a signed offer, and only an admin voids it', () =>
    always((offer, actions, role) => {
      if (offer.status !== 'signed' || offer.voidedAt) return;
      expect(['mark_hired', 'start_onboarding', 'void']).toEqual(expect.arrayContaining(actions));
      expect(actions.includes('void')).toBe(role === 'admin');
    }));

  test('a hiring manager can at most decide', () =>
    always((_, actions, role) => {
      if (role === 'hiring_manager') expect(['approve', 'reject']).toEqual(expect.arrayContaining(actions));
    }));
});

describe('time', () => {
  test('an offer is expired from the very instant of its expiry, unless it was answered', () => {
    const expiresAt = '2027-01-13T16:00:00.000Z';
    expect(statusAt({ status: 'viewed', expiresAt }, '2027-01-13T15:59:59.999Z')).toBe('viewed');
    expect(statusAt({ status: 'viewed', expiresAt }, expiresAt)).toBe('expired');
    expect(statusAt({ status: 'signed', expiresAt }, expiresAt)).toBe('signed');
  });

  test('a reminder leaves 12 to 48 hours to sign, and an offer open for under a day gets none', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 2000 }), (hours) => {
        const expiresAt = new Date(hours * 3_600_000);
        const time = reminderTime(new Date(0), expiresAt);
        if (hours < 24) expect(time).toBeNull();
        else expect((expiresAt - time) / 3_600_000).toSatisfy((left) => left >= 12 && left <= 48);
      }),
    );
  });

  test('the suggested expiry is 17:00 on the clocks of its own day, across a clock change', () => {
    expect(suggestedExpiry(new Date('2027-03-24T10:00Z'), 'Europe/Berlin')).toBe('2027-03-31T15:00:00.000Z');
  });
});

test('a revision lists changed, added and removed terms, and no others', () => {
  const terms = (record) => Object.entries(record);
  expect(
    changesBetween(
      terms({ Salary: '€60,000', Start: '1 March', Bonus: '€1,000' }),
      terms({ Salary: '€65,000', Start: '1 March', Equity: '100 shares' }),
    ),
  ).toEqual([
    { label: 'Salary', from: '€60,000', to: '€65,000' },
    { label: 'Equity', from: null, to: '100 shares' },
    { label: 'Bonus', from: '€1,000', to: null },
  ]);
});

test('a retired link never opens the letter, even once it is signed', () => {
  for (const status of OFFER_STATUSES) expect(linkStateOf({ status }, true)).toBe('resent');
});

test('a code is read as people type it, and a name needs a letter', () => {
  const signature = { consent: true, signerName: '王芳' };
  expect(signatureSchema.parse({ ...signature, code: ' １２３ 456 ' }).code).toBe('123456');
  expect(signatureSchema.safeParse({ ...signature, signerName: '...' }).success).toBe(false);
});
