import { isRefusal } from '@hiring/shared/api';
import { CONSENT_WORDING, signatureSchema, type Signature } from '@hiring/shared/offers';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button, Input, Tick } from '../ui/controls';
import { Callout, Panel } from '../ui/shell';
import { DrawingPad } from './drawing-pad';

interface SignFormProps {
  requiresCode: boolean;
  onSendCode: () => Promise<unknown>;
  onSign: (signature: Signature) => Promise<void>;
}

export function SignForm({ requiresCode, onSendCode, onSign }: SignFormProps): ReactElement {
  const [hasCode, setHasCode] = useState(false);
  const { register, handleSubmit, setValue, setError, clearErrors, setFocus, formState } = useForm({
    resolver: zodResolver(signatureSchema),
  });
  const { errors, isSubmitting } = formState;

  function show(error: unknown): void {
    const fields = isRefusal(error) ? error.fields : {};
    const name = (['signerName', 'code'] as const).find((each) => fields[each]);
    if (name) setError(name, { message: fields[name] }, { shouldFocus: true });
    else setError('root', { message: (error as Error).message });
  }

  function sendCode(): void {
    clearErrors(['root', 'code']);
    onSendCode().then(() => {
      setHasCode(true);
      setFocus('code');
    }, show);
  }

  return (
    <Panel title="Sign">
      <form
        noValidate
        method="post"
        onSubmit={handleSubmit((signature) => onSign(signature).catch(show))}
        className="flex flex-col gap-4"
      >
        <Tick label={CONSENT_WORDING} error={errors.consent?.message} {...register('consent')} />
        <Input
          label="Your full name"
          autoComplete="name"
          dir="auto"
          error={errors.signerName?.message}
          {...register('signerName')}
        />
        <DrawingPad error={errors.drawing?.message} onChange={(drawing) => setValue('drawing', drawing)} />
        {requiresCode && (
          <>
            <Button look="plain" onClick={sendCode}>
              {hasCode ? 'Email me a new code' : 'Email me a code'}
            </Button>
            <Input
              label="Six-digit code"
              inputMode="numeric"
              autoComplete="one-time-code"
              hint={
                hasCode ? 'Sent to the address that this offer went to.' : 'It confirms that this is you.'
              }
              error={errors.code?.message}
              {...register('code')}
            />
          </>
        )}
        {errors.root && <Callout tone="bad">{errors.root.message}</Callout>}
        <Button type="submit" disabled={isSubmitting}>
          {isSubmitting ? 'Signing…' : 'Sign'}
        </Button>
        <p className="text-quiet text-sm">
          The time, your network address and your browser are recorded on a certificate page. You get the
          signed letter by email.
        </p>
      </form>
    </Panel>
  );
}
