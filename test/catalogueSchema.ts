import { z } from 'zod';
import { DISCOUNT_CATEGORIES } from '../src/domain/discounts';
import { AREAS, SECTIONS } from '../src/domain/emergency/contacts';
import { WEEKDAYS } from '../src/domain/emergency/openingHours';
import { FUND_TYPES } from '../src/domain/funds/fund';
import {
  FEE_STATUSES,
  FLAGS,
  NATIONS,
  STUDY_LEVELS,
} from '../src/domain/profile';

const id = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/);
const text = z.string().regex(/^\S(.*\S)?$/);
const pence = z.int().min(0);
const time = z.string().regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/);
const setOf = item =>
  z
    .array(item)
    .refine(items => new Set(items).size === items.length, 'Has a repeat');
const someOf = values => setOf(z.enum(values));

export const link = z.url().regex(/^https?:\/\/([\w-]+\.)+[a-z]{2,}(\/\S*)?$/);

/** A short code that the UK has set aside, or a full UK number. */
export const phoneNumber = z
  .string()
  .refine(
    number =>
      /^(999|111|116\d{3}|0800\d{6}|0[1238]\d{9})$/.test(
        number.replaceAll(' ', ''),
      ),
    'Not a UK number',
  );

const university = z.strictObject({
  id,
  name: text,
  aliases: setOf(text),
  city: text,
  nation: z.enum(NATIONS).nullable(),
  website: link,
  moneyHelpUrl: link.nullable(),
});

const subscriptionPrice = z
  .strictObject({
    catalogId: id,
    name: text,
    aliases: setOf(text),
    category: id,
    standardMonthly: pence.nullable(),
    standardIsDoubtful: z.boolean(),
    studentMonthly: pence.nullable(),
    studentIsDoubtful: z.boolean(),
    studentPlanUrl: link.nullable(),
    common: z.boolean(),
  })
  .refine(
    row =>
      row.studentMonthly === null || row.studentMonthly < row.standardMonthly,
    'A student price needs a higher standard price',
  );

const fund = z
  .strictObject({
    id,
    name: text,
    provider: text,
    universityId: id.nullable(),
    type: z.enum(FUND_TYPES),
    minAmount: pence.nullable(),
    maxAmount: pence.nullable(),
    amountPer: z.enum(['award', 'week', 'year']).nullable(),
    amountYear: z
      .string()
      .regex(/^20\d\d\/\d\d$/)
      .nullable(),
    deadline: z.iso.date().nullable(),
    timingNote: text.nullable(),
    decisionWorkingDays: z.int().min(1).nullable(),
    requiredFlags: someOf(FLAGS),
    oneOfFlags: someOf(FLAGS),
    anyFlags: someOf(FLAGS),
    levels: someOf(STUDY_LEVELS),
    feeStatuses: someOf(FEE_STATUSES),
    years: setOf(z.int().min(1).max(7)),
    homeNations: someOf(NATIONS),
    otherConditions: setOf(text),
    narrow: z.boolean(),
    automatic: z.boolean(),
    repayable: z.boolean(),
    eligibilityText: text,
    documents: setOf(text),
    url: link,
    linkIsHomePage: z.boolean(),
  })
  .refine(
    row => row.maxAmount === null || row.minAmount <= row.maxAmount,
    'The amounts are the wrong way round',
  )
  .refine(
    row => !row.narrow || row.anyFlags.length === 0,
    'A narrow fund has no anyFlags',
  )
  .refine(
    row =>
      row.narrow ||
      [...row.requiredFlags, ...row.oneOfFlags].every(flag =>
        row.anyFlags.includes(flag),
      ),
    'anyFlags repeats the required and one-of flags',
  )
  .refine(
    row =>
      !row.feeStatuses.includes('international') ||
      row.feeStatuses.includes('eu'),
    'Most EU students pay international fees, so admit both',
  );

const discount = z
  .strictObject({
    id,
    title: text,
    category: z.enum(DISCOUNT_CATEGORIES),
    offer: text,
    eligibility: text,
    typicalSaving: pence.nullable(),
    savingPer: z.enum(['month', 'year']).nullable(),
    url: link,
  })
  .refine(
    row => (row.typicalSaving === null) === (row.savingPer === null),
    'A saving needs its period',
  );

const interval = z.strictObject({
  days: someOf(WEEKDAYS),
  opens: time,
  closes: time,
});

const contact = z.strictObject({
  id,
  section: z.enum([...SECTIONS, 'student_finance']),
  title: text,
  description: text,
  phone: z.strictObject({ number: phoneNumber, free: z.boolean() }).nullable(),
  text: z
    .strictObject({ number: z.string().regex(/^\d{5}$/), keyword: text })
    .nullable(),
  url: link.nullable(),
  hours: z.strictObject({ text, weekly: z.array(interval).min(1) }).nullable(),
  nations: someOf(NATIONS),
  leadsIn: someOf(AREAS),
  audience: text.nullable(),
  publicFundsNote: text.nullable(),
});

const guideStep = z.strictObject({
  title: text,
  text,
  contactIds: setOf(id),
  show: z.enum(['university', 'evidence']).nullable(),
});

export const catalogueSchema = z.strictObject({
  version: z.int().min(1),
  compiledOn: z.iso.date(),
  universities: z.array(university),
  subscriptionPrices: z.array(subscriptionPrice),
  funds: z.array(fund),
  discounts: z.array(discount),
  contacts: z.array(contact),
  guides: z.array(
    z.strictObject({ id, title: text, steps: z.array(guideStep).min(1) }),
  ),
  priorityDebts: z.strictObject({ text }),
});
