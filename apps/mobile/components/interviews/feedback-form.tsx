import { feedbackSchema, interviewApi, type Interview } from '@hiring/shared/interviews';
import type { ReactElement } from 'react';
import { Card, FormPage, Headline, TextField } from '@/components/ui';
import { useSchemaForm } from '@/lib/form';
import { useMe } from '@/lib/me';
import { goBack } from '@/lib/navigation';
import { useAction } from '@/lib/queries';
import { RatingField } from './rating';

export function FeedbackForm({ interview }: { interview: Interview }): ReactElement {
  const me = useMe();
  const mine = interview.feedback.find(({ memberId }) => memberId === me.id);
  const form = useSchemaForm(feedbackSchema, { rating: mine?.rating, text: mine?.text ?? '' });
  const give = useAction(interviewApi.giveFeedback, { done: 'Feedback saved' });
  return (
    <FormPage
      title="Your feedback"
      form={form}
      saveLabel="Save feedback"
      onSave={(body) => give.run({ params: { id: interview.id }, body }).then(goBack)}
    >
      <Headline title={interview.candidateName} detail={interview.requisitionTitle} />
      <RatingField label="Would you hire them?" {...form.bind('rating')} />
      <Card>
        <TextField
          label="What stood out?"
          hint="Recruiters and the hiring team can read this."
          multiline
          {...form.bind('text')}
        />
      </Card>
    </FormPage>
  );
}
