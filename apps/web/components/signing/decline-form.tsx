import { declineSchema } from '@hiring/shared/offers';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button, TextArea } from '../ui/controls';
import { Callout, Panel } from '../ui/shell';

interface DeclineFormProps {
  companyName: string;
  onDecline: (answer: { reason?: string }) => Promise<void>;
}

export function DeclineForm({ companyName, onDecline }: DeclineFormProps): ReactElement {
  const [step, setStep] = useState<'closed' | 'open' | 'left'>('closed');
  const { register, handleSubmit, setError, formState } = useForm({ resolver: zodResolver(declineSchema) });
  const { errors, isSubmitting } = formState;

  if (step !== 'open') {
    return (
      <Button look="plain" autoFocus={step === 'left'} onClick={() => setStep('open')}>
        Decline this offer
      </Button>
    );
  }
  return (
    <Panel title="Decline">
      <form
        noValidate
        onSubmit={handleSubmit((answer) =>
          onDecline(answer).catch(({ message }: Error) => setError('root', { message })),
        )}
        className="flex flex-col gap-4"
      >
        <TextArea
          autoFocus
          label="Your reason"
          hint={`${companyName} will read it. Once declined, the offer cannot be signed.`}
          error={errors.reason?.message}
          {...register('reason')}
        />
        {errors.root && <Callout tone="bad">{errors.root.message}</Callout>}
        <Button type="submit" disabled={isSubmitting}>
          Decline the offer
        </Button>
        <Button look="plain" onClick={() => setStep('left')}>
          Keep it open
        </Button>
      </form>
    </Panel>
  );
}
