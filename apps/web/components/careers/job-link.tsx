import { jobLine, payLine, type CareersPage, type JobSummary } from '@hiring/shared/careers';
import type { ReactElement } from 'react';

export function JobLink({ job, company }: { job: JobSummary; company: CareersPage }): ReactElement {
  return (
    <a
      href={`/careers/${company.slug}/${job.id}`}
      className="rounded-card border-line border-t-accent bg-card hover:border-accent block border border-t-2 p-5 active:opacity-80"
    >
      <h2 className="text-title text-lg font-bold">{job.title}</h2>
      <p className="text-quiet mt-1 text-sm">{jobLine(job)}</p>
      <p className="border-line mt-3 flex justify-between gap-4 border-t pt-3 text-sm">
        <span className="text-title font-semibold">{payLine(job, company.locale)}</span>
        <span className="text-action shrink-0 font-bold">View job</span>
      </p>
    </a>
  );
}
