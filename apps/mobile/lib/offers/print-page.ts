import { printAsync } from 'expo-print';

/** Opens the system's print preview. */
export async function printPage(html: string): Promise<void> {
  // iOS rejects when the preview is closed without printing, which is what a preview is for.
  await printAsync({ html }).catch((error: Error) => {
    if (!/did not complete/i.test(error.message)) throw error;
  });
}
