// The letters that each company starts with. They name no country's law, and need no value beyond an offer's own.
import { chip, clause, TERMS_TABLE } from '@hiring/shared/letters';
import type { FieldType, TemplateContent, TemplateField } from '@hiring/shared/letters';

const p = (text: string): string => `<p>${text}</p>`;
const h = (text: string): string => `<h2>${text}</h2>`;
const list = (...items: string[]): string =>
  `<ul>${items.map((item) => `<li>${p(item)}</li>`).join('')}</ul>`;
const strong = (key: string): string => `<strong>${chip(key)}</strong>`;
const ifSet = (key: string, text: string): string => clause(`set:${key}`, p(text));
const unlessSet = (key: string, text: string): string => clause(`unset:${key}`, p(text));

function own(key: string, label: string, type: FieldType, needsApproval = false): TemplateField {
  return { key, label, type, required: false, needsApproval, inTerms: true };
}

const company = chip('company.name');
const greeting = p(`Dear ${chip('candidate.name')},`);
const safeguards = { allowsEdits: false, requiresCountersignature: false, requiresCode: false };

const EMPLOYEE_FIELDS = [
  own('bonus', 'Annual bonus', 'money', true),
  own('equity', 'Equity', 'text', true),
  own('holiday_days', 'Days of paid holiday', 'number'),
  own('probation_months', 'Months of probation', 'number'),
];

const accepting = (farewell: string): string[] => [
  h('Accepting this offer'),
  p(
    `To accept, please sign by ${strong('date.expiry')}. After that the offer lapses. If anything is unclear, or you need more time, tell us: we are glad to talk it through.`,
  ),
  p(farewell),
];

function employeeLetter(position: string, hours: string[]): string {
  return [
    greeting,
    p(
      `We are delighted to offer you the ${position} of ${strong('job.title')} at ${company}. Thank you for the time that you have given us. This letter sets out the main terms of our offer.`,
    ),
    TERMS_TABLE,
    h('Your role'),
    p(
      `You will start on ${chip('date.start')}. Your duties are those that we discussed with you, and others that reasonably belong to the position as it develops.`,
    ),
    ...hours,
    ifSet(
      'probation_months',
      'Your employment begins with the probation period shown above. We will review your progress with you before it ends.',
    ),
    h('Pay and benefits'),
    p(
      `Your salary will be ${chip('pay.rate')}, before tax and other deductions required by law. It is paid through our regular payroll.`,
    ),
    ifSet(
      'bonus',
      `You will be eligible for an annual bonus of up to ${chip('bonus')}. It depends on goals that we will agree with you, and is in proportion for part of a year.`,
    ),
    ifSet(
      'equity',
      `We will recommend that you are granted the following equity: ${chip('equity')}. The grant is subject to formal approval and to the rules of the plan.`,
    ),
    ifSet(
      'holiday_days',
      `You will have ${chip('holiday_days')} days of paid holiday a year, in addition to public holidays.`,
    ),
    unlessSet(
      'holiday_days',
      'Your paid holiday follows our policy, and is never less than the law provides.',
    ),
    p(
      'You may join the benefit plans that we offer to employees in similar positions, on each plan’s terms.',
    ),
    h('Conditions'),
    p('This offer depends on:'),
    list(
      'proof of your right to work in the country where you will be based;',
      'references and any checks that we have told you about being satisfactory;',
      'your being free of any obligation that would prevent you from doing this job.',
    ),
    h('Confidentiality'),
    p(
      `You will learn confidential information about ${company}, its people and its customers. You agree to use it only for your work, and to keep it private during and after your employment. Nothing in this letter limits a disclosure that the law protects.`,
    ),
    h('Full terms'),
    p(
      'We will give you the full terms of your employment, including notice, in writing by your first day. This letter replaces anything said or written earlier about the offer.',
    ),
    ...accepting('We very much hope that you will join us.'),
  ].join('');
}

const CONTRACTOR_LETTER = [
  greeting,
  p(
    `We are pleased to offer you an engagement with ${company} as ${strong('job.title')}, working as an independent contractor. This letter sets out its main terms.`,
  ),
  TERMS_TABLE,
  h('Services'),
  p(
    `From ${chip('date.start')}, you will provide the services that we discussed with you, with reasonable skill and care. You decide how to carry them out, within the deadlines that we agree.`,
  ),
  ifSet(
    'end_date',
    `The engagement ends on ${chip('end_date')}, unless we both agree in writing to extend it.`,
  ),
  ifSet(
    'notice_days',
    `Either of us may end the engagement with ${chip('notice_days')} days’ written notice. We will pay for all work done until then.`,
  ),
  unlessSet(
    'notice_days',
    'Either of us may end the engagement with reasonable written notice. We will pay for all work done until then.',
  ),
  h('Fees'),
  p(
    `Your fee is ${chip('pay.rate')}, plus any sales tax or VAT that applies. Please invoice us monthly. We pay each correct invoice within 30 days.`,
  ),
  ifSet('expenses', 'We will repay reasonable expenses that we have approved in advance, against receipts.'),
  unlessSet('expenses', 'The fee covers your equipment and expenses.'),
  h('Your status'),
  p(`This letter does not make you an employee of ${company}. You:`),
  list(
    'are responsible for your own taxes, social contributions and insurance;',
    'are free to work for others, as long as that creates no conflict of interest;',
    'do not receive paid holiday or other employee benefits.',
  ),
  h('Confidentiality and ownership'),
  p(
    `You agree to use our confidential information only for the services, and to keep it private during and after the engagement. What you create for us belongs to ${company} once it is paid for. Tools and know-how that you had before remain yours.`,
  ),
  ...accepting('We look forward to working with you.'),
].join('');

export const STANDARD_LETTERS: TemplateContent[] = [
  {
    name: 'Standard full-time letter',
    title: 'Offer of employment',
    employmentType: 'full_time',
    fields: EMPLOYEE_FIELDS,
    bodyHtml: employeeLetter('position', [
      clause('type:full_time', p('This is a full-time position, with our normal working hours.')),
    ]),
    ...safeguards,
  },
  {
    name: 'Standard part-time letter',
    title: 'Offer of part-time employment',
    employmentType: 'part_time',
    fields: [
      own('weekly_hours', 'Hours a week', 'number'),
      own('working_days', 'Working days', 'text'),
      ...EMPLOYEE_FIELDS,
    ],
    bodyHtml: employeeLetter('part-time position', [
      ifSet(
        'weekly_hours',
        `You will normally work ${chip('weekly_hours')} hours a week. We will agree any change with you in advance.`,
      ),
      unlessSet('weekly_hours', 'We will agree your weekly hours with you in writing before you start.'),
      p(
        'The salary in this letter is for your part-time hours. Benefits that depend on hours are in proportion to those of a full-time colleague.',
      ),
    ]),
    ...safeguards,
  },
  {
    name: 'Standard contractor letter',
    title: 'Offer of engagement',
    employmentType: 'contract',
    fields: [
      own('end_date', 'End date', 'date'),
      own('notice_days', 'Days of notice', 'number'),
      own('expenses', 'Expenses repaid', 'yes_no'),
    ],
    bodyHtml: CONTRACTOR_LETTER,
    ...safeguards,
  },
];
