import type { IconName } from '@/components/ui';
import type { Entry } from '@/lib/calendar/entries';
import type { Tone } from '@/lib/theme';

export const ENTRY_KINDS: Record<Entry['kind'], { label: string; icon: IconName; tone: Tone }> = {
  interview: { label: 'Interview', icon: 'people', tone: 'action' },
  deadline: { label: 'Deadline', icon: 'flag', tone: 'waiting' },
  busy: { label: 'Busy', icon: 'time-outline', tone: 'quiet' },
};
