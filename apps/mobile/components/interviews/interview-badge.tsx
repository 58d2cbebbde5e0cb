import { INTERVIEW_STATUS_LABELS, type InterviewStatus } from '@hiring/shared/interviews';
import type { ReactElement } from 'react';
import { Badge } from '@/components/ui';
import type { Tone } from '@/lib/theme';

const TONES: Record<InterviewStatus, Tone> = { scheduled: 'action', done: 'good', cancelled: 'quiet' };

export function InterviewBadge({ status }: { status: InterviewStatus }): ReactElement {
  return <Badge label={INTERVIEW_STATUS_LABELS[status]} tone={TONES[status]} />;
}
