import { feedbackSchema, interviewApi, type Interview } from '@hiring/shared/interviews';
import type { ReactElement } from 'react';
import { Button, ChipField, Headline, Page, TextField } from '@/components/ui';
import { useSchemaForm } from '@/lib/form';
import { useMe } from '@/lib/me';
import { goBack, useLeaveGuard } from '@/lib/navigation';
import { useAction } from '@/lib/queries';

const RATINGS = ['Strong no', 'No', 'Unsure', 'Yes', 'Strong yes'].map((word, index) => ({
  value: index + 1,
  label: `${index + 1} · ${word}`,
}));

export function FeedbackForm({ interview }: { interview: Interview }): ReactElement {
  const me = useMe();
  const mine = interview.feedback.find(({ memberId }) => memberId === me.id);
  const form = useSchemaForm(feedbackSchema, { rating: mine?.rating, text: mine?.text ?? '' });
  useLeaveGuard(form.unsaved);
  const give = useAction(interviewApi.giveFeedback, { done: 'Feedback saved' });
  const save = form.submit((body) => give.run({ params: { id: interview.id }, body }).then(goBack));
  return (
    <Page
      title="Your feedback"
      footer={<Button label="Save feedback" grow writes busy={form.busy} onPress={save} />}
    >
      <Headline title={interview.candidateName} detail={interview.requisitionTitle} />
      <ChipField label="Rating" options={RATINGS} {...form.bind('rating')} />
      <TextField
        label="What stood out?"
        hint="Recruiters and the hiring team can read this."
        multiline
        {...form.bind('text')}
      />
    </Page>
  );
}
