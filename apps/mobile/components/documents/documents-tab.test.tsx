import { applicationApi } from '@hiring/shared/candidates';
import { documentActions, documentApi, PDF } from '@hiring/shared/documents';
import { getDocumentAsync } from 'expo-document-picker';
import { Page } from '@/components/ui';
import { fireEvent, onePage, openApp, screen, StandIn } from '@/testing/open-app';
import { DocumentsTab } from './documents-tab';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const applicationId = '00000000-0000-7000-8000-000000000001';
const routes = {
  index: () => (
    <Page title="Mei Tan">
      <DocumentsTab candidateId="mei" candidateName="Mei Tan" applicationId={applicationId} />
    </Page>
  ),
};
const scan = {
  ...{
    id: 'scan',
    candidateId: 'mei',
    applicationId,
    kind: 'cv',
    fileName: 'scan.pdf',
    fileKey: 'key',
    mime: PDF,
  },
  ...{ sizeBytes: 2048, uploadedBy: null, createdAt: new Date(), parsed: null },
  ...{ parseStatus: 'failed', parseError: 'This file has no text to read.' },
};
const parsed = {
  name: null,
  email: null,
  phone: null,
  skills: ['SQL'],
  yearsExperience: 2,
  educationLevel: 'master',
};

function serverWith(documents) {
  const view = (caller, document) => ({ ...document, actions: documentActions(caller, document) });
  const save = ({ caller }) =>
    view(caller, (documents[0] = { ...scan, parseStatus: 'done', parseError: null, parsed }));
  return new StandIn()
    .on(applicationApi.list, () => onePage([]))
    .on(documentApi.list, ({ caller }) => onePage(documents.map((document) => view(caller, document))))
    .on(documentApi.retry, save)
    .on(documentApi.upload, save);
}
const pick = (size) =>
  getDocumentAsync.mockResolvedValue({
    assets: [{ name: 'cv.pdf', uri: 'file:///cv.pdf', mimeType: PDF, size }],
  });

test('a failed CV shows its reason, and Retry reads it again', async () => {
  const server = serverWith([scan]);
  await openApp(server, { as: server.recruiter, routes });
  expect(await screen.findByText(/no text to read/)).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(await screen.findByText("2 years · Master's degree · 1 skill")).toBeOnTheScreen();
});

test('an oversize file is refused by name and never sent; the next one joins the application', async () => {
  const server = serverWith([]);
  await openApp(server, { as: server.recruiter, routes });
  pick(11 * 1024 * 1024);
  fireEvent.press(await screen.findByRole('button', { name: 'Upload CV' }));
  expect(await screen.findByText(/“cv.pdf” is too large/)).toBeOnTheScreen();
  pick(2048);
  fireEvent.press(screen.getByRole('button', { name: 'Upload CV' }));
  await screen.findByText('Read');
  expect(server.callsTo(documentApi.upload)).toMatchObject([
    { body: { kind: 'cv', applicationId }, file: { uri: 'file:///cv.pdf' } },
  ]);
});

test('a hiring manager is offered neither upload nor Retry', async () => {
  const server = serverWith([scan]);
  await openApp(server, { as: server.manager, routes });
  await screen.findByText('scan.pdf');
  expect(screen.queryByRole('button', { name: /Upload CV|Retry/ })).toBeNull();
});
