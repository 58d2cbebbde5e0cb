// CVs and letters pass through the cache folder. The app's fonts are there too, so it is never emptied whole.
import { Paths } from 'expo-file-system';

/** How the copies' files or folders begin. The picker chooses its own name. */
export const COPIES = { viewed: 'viewed-', saved: 'downloads', picked: 'DocumentPicker' };

/** A file that will not go must not stop a sign-out, and is tried again at the next start. */
function attempt(work: () => void): void {
  try {
    work();
  } catch (error) {
    console.warn(error);
  }
}

export function removeCopies(prefix: string): void {
  attempt(() => {
    for (const entry of Paths.cache.list()) if (entry.name.startsWith(prefix)) attempt(() => entry.delete());
  });
}

export function removeAllCopies(): void {
  Object.values(COPIES).forEach(removeCopies);
}
