import { firstLetterhead, letterheadApi, templateApi } from '@hiring/shared/letters';
import { offerApi } from '@hiring/shared/offers';
import NewOfferRoute from '@/app/offers/new';
import { fireEvent, onePage, openApp, screen, StandIn, waitFor } from '@/testing/open-app';
import { conflict } from '@hiring/shared/api';

jest.mock('@/components/letters/letter-editor', () => ({ LetterEditor: () => null }));

const APPLICATION = '0198a000-0000-7000-8000-000000000001';
const template = (digit, name, employmentType) => ({
  id: `0198a000-0000-7000-8000-00000000001${digit}`,
  name,
  employmentType,
  version: 1,
  title: 'Offer of employment',
  bodyHtml: '<p>Welcome.</p>',
  fields: [
    { key: 'bonus', label: 'Bonus', type: 'money', required: false, needsApproval: true, inTerms: true },
  ],
  savedAt: new Date(),
  actions: [],
  ...{
    archived: false,
    standard: true,
    allowsEdits: false,
    requiresCountersignature: false,
    requiresCode: false,
  },
});
const templates = [
  template(1, 'Full-time letter', 'full_time'),
  template(2, 'Part-time letter', 'part_time'),
];

async function openForm() {
  const server = new StandIn()
    .on(templateApi.list, () => onePage(templates))
    .on(letterheadApi.read, () => ({
      ...firstLetterhead('en-GB', 'Ada Admin'),
      companyName: 'Example Works',
      logo: null,
    }))
    .on(offerApi.basis, () => ({
      facts: {
        candidateName: 'Mei Tan',
        candidateEmail: 'mei@example.com',
        jobTitle: 'Data Analyst',
        department: 'Finance',
        location: 'Berlin',
        workplace: 'hybrid',
        employmentType: 'part_time',
        managerName: 'Max Manager',
      },
      targetStartDate: '2099-03-01',
      range: { salaryMin: 58_000, salaryMax: 70_000, currency: 'EUR', payPeriod: 'year' },
      obstacle: null,
      hasSeat: true,
    }))
    .on(offerApi.create, () => {
      throw conflict('no_offer_possible', 'Data Analyst is on hold.');
    });
  const routes = { 'offers/new': NewOfferRoute };
  await openApp(server, { as: server.recruiter, at: `/offers/new?applicationId=${APPLICATION}`, routes });
  await screen.findByText('Within the approved €58,000–70,000');
  fireEvent.press(screen.getByRole('button', { name: 'Bonus' }));
  return server;
}

test('the form starts from the requisition, and a refused save keeps what was typed', async () => {
  const server = await openForm();
  fireEvent.changeText(screen.getByLabelText('Bonus'), '5k');
  fireEvent.press(screen.getByRole('button', { name: 'Save and preview' }));
  await waitFor(() => expect(server.callsTo(offerApi.create)).toHaveLength(1));
  expect(server.callsTo(offerApi.create)[0].body).toMatchObject({
    templateId: templates[1].id,
    salary: 64_000,
    startDate: '2099-03-01',
    fieldValues: { bonus: 5000 },
  });
  expect(await screen.findByText('Data Analyst is on hold.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Bonus')).toHaveDisplayValue('5k');
});

test('the letter, and what will need approval, follow what is typed', async () => {
  await openForm();
  expect(screen.queryByText(/Needs approval before sending/)).toBeNull();
  fireEvent.changeText(screen.getByLabelText('Salary a year'), '75,000');
  fireEvent.changeText(screen.getByLabelText('Bonus'), '1000');
  expect(
    await screen.findByText(
      'Needs approval before sending: Above the approved €58,000–70,000; Bonus is included.',
    ),
  ).toBeOnTheScreen();
  expect(await screen.findByText('€75,000 a year')).toBeOnTheScreen();
});
