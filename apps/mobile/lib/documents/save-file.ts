import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { COPIES, removeCopies } from './file-copies';

/** What file systems refuse, and square brackets: Expo leaves them unescaped, and Android's URI parser throws. */
const UNSAFE = /[\\/:*?"<>|#%[\]]/g;

/** Downloads a file and opens the share sheet, from which it can be saved or opened in another app. */
export async function saveFile(url: string, name: string): Promise<void> {
  // Android's sheet returns before the other app has read the file, so it is cleared at the next download.
  removeCopies(COPIES.saved);
  const folder = new Directory(Paths.cache, COPIES.saved);
  folder.create();
  const file = await File.downloadFileAsync(url, new File(folder, name.replace(UNSAFE, '_')));
  await shareAsync(file.uri, { dialogTitle: name });
}
