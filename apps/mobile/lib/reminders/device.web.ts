import type { Permission, Reminder } from './plan';

/** A longer timer overflows, and would fire at once. */
const LONGEST_TIMER_MS = 2 ** 31 - 1;

export const DEVICE_NOTE = 'In a browser, reminders appear only while Hiring is open in a tab.';
export const MAY_ASK_UNPROMPTED: boolean = false;

let timers: ReturnType<typeof setTimeout>[] = [];
let opened: ((path: string) => void) | undefined;

export function readPermission(): Promise<Permission> {
  if (typeof Notification === 'undefined') return Promise.resolve('denied');
  return Promise.resolve(Notification.permission === 'default' ? 'undetermined' : Notification.permission);
}

export function requestPermission(): Promise<Permission> {
  return Notification.requestPermission().then(readPermission);
}

function show({ at, title, body, path }: Reminder): void {
  // The tag keeps two open tabs from showing it twice.
  new Notification(title, { body, tag: `${path} ${at}` }).onclick = () => {
    window.focus();
    opened?.(path);
  };
}

export function replaceReminders(reminders: Reminder[]): Promise<void> {
  timers.forEach(clearTimeout);
  timers = reminders
    .filter(({ at }) => at - Date.now() < LONGEST_TIMER_MS)
    .map((reminder) => setTimeout(() => show(reminder), reminder.at - Date.now()));
  return Promise.resolve();
}

export function onReminderOpened(open: (path: string) => void): () => void {
  opened = open;
  return () => (opened = undefined);
}
