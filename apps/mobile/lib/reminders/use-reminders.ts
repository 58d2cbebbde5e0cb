import { calendarApi, scheduleApi } from '@hiring/shared/calendar';
import { dayIn, shiftDay } from '@hiring/shared/format';
import { onboardingApi } from '@hiring/shared/onboarding';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { useMe } from '../me';
import { useAll, useRead } from '../queries';
import {
  MAY_ASK_UNPROMPTED,
  onReminderOpened,
  readPermission,
  replaceReminders,
  requestPermission,
} from './device';
import { planReminders, type Permission, type Reminder } from './plan';

const DAYS_AHEAD = 21;
const REFRESH_MS = 5 * 60_000;

export const usePermission = create<{ permission?: Permission }>(() => ({}));

/** A device that cannot say counts as one that has refused. */
async function learn(asking: () => Promise<Permission>): Promise<void> {
  usePermission.setState({ permission: await asking().catch(() => 'denied' as const) });
}

export const askPermission = (): Promise<void> => learn(requestPermission);

let settling = Promise.resolve();

/** One replacement at a time, or two would mix their reminders. If the device refuses, Home still has them. */
function setReminders(reminders: Reminder[]): void {
  settling = settling.then(() => replaceReminders(reminders)).catch(() => undefined);
}

/** Keeps the device's reminders in step with the member's interviews and tasks, and clears them at sign-out. */
export function useReminders(): void {
  const { id, timeZone } = useMe();
  const { permission } = usePermission();
  const enabled = permission === 'granted' || (permission === 'undetermined' && MAY_ASK_UNPROMPTED);
  const options = { enabled, poll: () => REFRESH_MS };
  const from = dayIn(new Date(), timeZone);
  const settings = useRead(scheduleApi.read, {}, options).data;
  const calendar = useRead(
    calendarApi.read,
    { query: { from, to: shiftDay(from, DAYS_AHEAD), memberIds: [id] } },
    options,
  ).data;
  const tasks = useAll(onboardingApi.mine, {}, options).data;
  // As text, so that a refresh which changes nothing sets nothing.
  const planned =
    settings &&
    calendar &&
    tasks &&
    JSON.stringify(planReminders(settings, { interviews: calendar.interviews, tasks }, timeZone));

  useEffect(() => {
    void learn(readPermission);
    const returning = AppState.addEventListener(
      'change',
      (state) => state === 'active' && void learn(readPermission),
    );
    const stopListening = onReminderOpened((path) => router.push(path));
    return () => {
      returning.remove();
      stopListening();
      setReminders([]);
    };
  }, [id]);

  useEffect(() => {
    if (!planned) return;
    const reminders = JSON.parse(planned) as Reminder[];
    if (permission === 'undetermined' && MAY_ASK_UNPROMPTED && reminders.length > 0) void askPermission();
    setReminders(permission === 'granted' ? reminders : []);
  }, [planned, permission]);
}
