'use client';

import { isRefusal, LIMITS, plainMessages } from '@hiring/shared/api';
import { applicationFormSchema, careersApi, type CareersPage } from '@hiring/shared/careers';
import { DOCX, fileSizeProblem, formatFileSize, PDF } from '@hiring/shared/documents';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button, buttonStyle, Input, Tick } from '@/components/ui/controls';
import { Callout, Panel } from '@/components/ui/shell';
import { api } from '@/lib/api';
import { useIsReady } from '@/lib/use-is-ready';

const schema = applicationFormSchema.extend({
  // An unticked box is `false`.
  consent: z.coerce.string().pipe(applicationFormSchema.shape.consent),
  file: z.custom<FileList | undefined>().transform((files, context) => {
    const file = files?.[0];
    const problem = file ? fileSizeProblem(file.name, file.size) : 'Attach your CV.';
    if (problem) context.addIssue(problem);
    return file ?? z.NEVER;
  }),
});
const FIELDS = schema.keyof().options;

export function ApplyForm({ company, jobId }: { company: CareersPage; jobId: string }): ReactElement {
  const [sentTo, setSentTo] = useState<string>();
  const isReady = useIsReady();
  const { register, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(schema, { error: plainMessages }),
  });
  const { errors, isSubmitting } = formState;

  const send = handleSubmit(async ({ file, ...body }) => {
    try {
      await api.call(careersApi.apply, { params: { slug: company.slug, id: jobId }, body, file });
      setSentTo(body.email);
    } catch (error) {
      if (!isRefusal(error)) throw error;
      const refused = FIELDS.filter((name) => error.fields[name]);
      for (const name of refused) setError(name, { message: error.fields[name] }, { shouldFocus: true });
      if (refused.length === 0) setError('root', { message: error.message });
    }
  });

  if (sentTo) {
    return (
      <Panel title="Thank you for applying">
        <Callout tone="good">Your application has been sent.</Callout>
        <p>
          A confirmation is on its way to <strong className="text-title">{sentTo}</strong>. {company.name}{' '}
          will write to you there.
        </p>
        <a href={`/careers/${company.slug}`} className={buttonStyle('plain')}>
          See other jobs
        </a>
      </Panel>
    );
  }
  return (
    <Panel title="Apply for this job">
      <form
        noValidate
        onSubmit={(event) => void send(event)}
        className="[&_input]:file:text-action flex flex-col gap-4 [&_input]:file:me-3 [&_input]:file:cursor-pointer [&_input]:file:font-bold"
      >
        <Input label="Full name" autoComplete="name" error={errors.name?.message} {...register('name')} />
        <Input
          label="Email"
          type="email"
          autoComplete="email"
          error={errors.email?.message}
          {...register('email')}
        />
        <Input
          label="Phone (optional)"
          type="tel"
          autoComplete="tel"
          error={errors.phone?.message}
          {...register('phone')}
        />
        <Input
          label="CV"
          type="file"
          accept={`.pdf,.docx,${PDF},${DOCX}`}
          hint={`A PDF or Word file (DOCX), up to ${formatFileSize(LIMITS.fileBytes)}.`}
          error={errors.file?.message}
          {...register('file')}
        />
        <section className="border-line border-t pt-4 text-sm">
          <h3 className="text-title font-bold">Privacy notice</h3>
          <p className="text-quiet mt-1 whitespace-pre-line">{company.privacyNotice}</p>
        </section>
        <Tick
          label={`I agree that ${company.name} may use my data as this notice describes.`}
          error={errors.consent?.message}
          {...register('consent')}
        />
        {errors.root && <Callout tone="bad">{errors.root.message}</Callout>}
        <Button type="submit" disabled={!isReady || isSubmitting}>
          {isSubmitting ? 'Sending…' : 'Send application'}
        </Button>
      </form>
    </Panel>
  );
}
