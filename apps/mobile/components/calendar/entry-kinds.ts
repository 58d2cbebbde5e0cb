import type { IconName } from '@/components/ui';
import type { Entry } from '@/lib/calendar/entries';
import type { ColorName, Tone } from '@/lib/theme';

export const ENTRY_KINDS: Record<
  Entry['kind'],
  { label: string; icon: IconName; tone: Tone; dot: ColorName }
> = {
  interview: { label: 'Interview', icon: 'people', tone: 'action', dot: 'action' },
  deadline: { label: 'Deadline', icon: 'flag', tone: 'waiting', dot: 'waiting' },
  busy: { label: 'Busy', icon: 'time-outline', tone: 'quiet', dot: 'faint' },
};
