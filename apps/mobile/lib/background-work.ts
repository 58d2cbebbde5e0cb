import { useNoteReplay } from './notes/use-notes';
import { useReminders } from './reminders/use-reminders';

/** Hooks that run for as long as a member is signed in. */
export function useBackgroundWork(): void {
  useReminders();
  useNoteReplay();
}
