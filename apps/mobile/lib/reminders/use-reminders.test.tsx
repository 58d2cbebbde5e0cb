import { calendarApi, scheduleApi } from '@hiring/shared/calendar';
import { onboardingApi } from '@hiring/shared/onboarding';
import * as Notifications from 'expo-notifications';
import RemindersRoute from '@/app/settings/reminders';
import { act, fireEvent, onePage, openApp, screen, StandIn, waitFor } from '@/testing/open-app';
import { endSession } from '../session';

jest.mock('expo-notifications', () => {
  const scheduled = [];
  return {
    scheduled,
    AndroidImportance: {},
    SchedulableTriggerInputTypes: { DATE: 'date' },
    getPermissionsAsync: jest.fn(),
    setNotificationChannelAsync: async () => null,
    setNotificationHandler: () => undefined,
    getLastNotificationResponse: () => null,
    addNotificationResponseReceivedListener: () => ({ remove: () => undefined }),
    cancelAllScheduledNotificationsAsync: async () => void scheduled.splice(0),
    scheduleNotificationAsync: async (request) => scheduled.push(request),
  };
});

const start = '2077-03-15T14:00:00.000Z';
const times = () => Notifications.scheduled.map(({ trigger }) => new Date(trigger.date).toISOString());

function open(permission) {
  Notifications.getPermissionsAsync.mockResolvedValue(permission);
  const server = new StandIn();
  const schedule = {
    interviewLeadMin: 15,
    remindOfTasks: true,
    host: null,
    syncedAt: null,
    syncError: null,
    hasFeed: false,
  };
  const interview = {
    id: 'i',
    applicationId: 'a',
    candidateId: 'c',
    candidateName: 'Mei Tan',
    requisitionTitle: 'Data Analyst',
    start,
    durationMin: 45,
    interviewerIds: [server.manager.id],
    location: 'Room 2',
    status: 'scheduled',
  };
  server
    .on(scheduleApi.read, () => schedule)
    .on(scheduleApi.setReminders, ({ body }) => Object.assign(schedule, body))
    .on(calendarApi.read, () => ({ interviews: [interview], deadlines: [], busyBlocks: [] }))
    .on(onboardingApi.mine, () => onePage([]));
  return openApp(server, {
    as: server.manager,
    at: '/settings/reminders',
    routes: { 'settings/reminders': RemindersRoute },
  });
}

test("reminders follow the member's setting, name no candidate, and go at sign-out", async () => {
  await open({ granted: true, status: 'granted' });
  await waitFor(() => expect(times()).toEqual(['2077-03-15T13:45:00.000Z']));
  expect(JSON.stringify(Notifications.scheduled)).not.toContain('Mei');
  fireEvent.press(await screen.findByText('1 hour'));
  await waitFor(() => expect(times()).toEqual(['2077-03-15T13:00:00.000Z']));
  await act(() => endSession());
  await waitFor(() => expect(times()).toEqual([]));
});

test('without permission nothing is set, and the screen says that reminders are on Home', async () => {
  await open({ granted: false, status: 'denied' });
  expect(await screen.findByText(/appear only on Home/)).toBeTruthy();
  expect(times()).toEqual([]);
});
