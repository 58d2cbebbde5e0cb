import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CalendarScreen } from '@/components/calendar/calendar-screen';

export default function CalendarRoute(): ReactElement {
  const { view } = useLocalSearchParams<{ view?: string }>();
  return (
    <CalendarScreen
      view={view === 'agenda' ? 'agenda' : 'month'}
      onView={(next) => router.setParams({ view: next })}
    />
  );
}
