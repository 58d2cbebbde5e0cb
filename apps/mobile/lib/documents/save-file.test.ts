import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { saveFile } from './save-file';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

/** What java.net.URI accepts in a path. */
const JAVA_URI = /^file:\/\/([\w\-!.~'()*,;:$&+=/@]|%[\dA-F]{2})+$/;

test('any name is saved at an address that Android accepts', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_, file) => file);
  await saveFile('https://hiring.example.com/cv', 'Zoë [final] {2} `a` "b" <c> |d| #1 100%?.pdf');
  expect(shareAsync.mock.lastCall[0]).toMatch(JAVA_URI);
});
