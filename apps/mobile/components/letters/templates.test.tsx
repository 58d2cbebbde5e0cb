import { conflict } from '@hiring/shared/api';
import { chip, templateActions, templateApi, templateContentSchema } from '@hiring/shared/letters';
import TemplateRoute from '@/app/settings/templates/[id]';
import { fireEvent, openApp, screen, StandIn, waitFor } from '@/testing/open-app';

// The editor and the PDF need a browser; the browser tests cover them.
jest.mock('./letter-editor', () => ({ LetterEditor: () => null }));
jest.mock('@/components/documents/pdf-view', () => ({ PdfView: () => null }));

const press = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name }));

async function openTemplate() {
  const server = new StandIn();
  const content = {
    name: 'Senior',
    bodyHtml: `<p>Up to ${chip('bonus')}</p>`,
    fields: [{ key: 'bonus', label: 'Bonus', type: 'money' }],
  };
  const stored = {
    ...templateContentSchema.parse(content),
    id: 'one',
    version: 1,
    archived: false,
    standard: false,
    savedAt: new Date(),
    actions: templateActions(false),
  };
  server.on(templateApi.read, () => stored);
  server.on(templateApi.save, ({ body }) => {
    if (body.version !== stored.version)
      throw conflict('stale', 'Someone saved a version.', { version: stored.version });
    return Object.assign(stored, body, { version: body.version + 1 });
  });
  await openApp(server, {
    as: server.recruiter,
    at: '/settings/templates/one',
    routes: { 'settings/templates/[id]': TemplateRoute },
  });
  return stored;
}

test("a save over someone else's version asks first, and loses neither", async () => {
  const stored = await openTemplate();
  await press('Options', 'tab');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Director');
  stored.version = 2;
  await press('Save as a new version');
  await screen.findByText('Save yours as the newest?');
  expect(stored.name).toBe('Senior');
  await press('Save mine');
  await waitFor(() => expect(stored).toMatchObject({ name: 'Director', version: 3 }));
  await screen.findByText('Template saved');
});

test('a field that the text uses cannot be removed', async () => {
  await openTemplate();
  await press('Fields', 'tab');
  fireEvent.press(screen.getByText('Bonus'));
  expect(await screen.findByRole('button', { name: 'Remove' })).toBeDisabled();
});
