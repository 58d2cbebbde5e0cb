import { TextEditorDom } from '@/components/shell/on-demand';
import { MoreMenu } from '@/components/ui';
import { fireEvent, openApp, screen, StandIn } from '@/testing/open-app';
import { EditorPage } from './editor-page';
import { TextEditor } from './text-editor';

jest.mock('@/components/shell/on-demand', () => ({ TextEditorDom: jest.fn(() => null) }));

const Editor = () => (
  <EditorPage title="Text" actions={<MoreMenu items={[{ label: 'Reuse', icon: 'copy-outline' }]} />}>
    <TextEditor label="Text" html="" revision={0} />
  </EditorPage>
);
const isCovered = () => TextEditorDom.mock.lastCall[0].covered;

test('the web view is told when a sheet covers it, so that it can give up the keyboard', async () => {
  const server = new StandIn();
  await openApp(server, { as: server.admin, routes: { index: Editor } });
  fireEvent.press(await screen.findByRole('button', { name: 'More actions' }));
  expect(isCovered()).toBe(true);
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  expect(isCovered()).toBe(false);
});
