import { counted } from '@hiring/shared/format';
import type { Metadata } from 'next';
import type { ReactElement } from 'react';
import { JobLink } from '@/components/careers/job-link';
import { PrivacyLink } from '@/components/careers/privacy-link';
import { Panel, Shell } from '@/components/ui/shell';
import { loadCompany, loadJobs } from '@/lib/careers';

interface Props {
  params: Promise<{ slug: string }>;
}

export async function generateMetadata({ params }: Props): Promise<Metadata> {
  const { name, intro, url } = await loadCompany((await params).slug);
  return { title: `Jobs at ${name}`, description: intro || undefined, alternates: { canonical: url } };
}

export default async function CareersRoute({ params }: Props): Promise<ReactElement> {
  const { slug } = await params;
  const [company, jobs] = await Promise.all([loadCompany(slug), loadJobs(slug)]);
  return (
    <Shell
      kicker={jobs.length > 0 ? counted(jobs.length, 'open job') : 'Careers'}
      title={`Work at ${company.name}`}
      lead={company.intro && <span className="whitespace-pre-line">{company.intro}</span>}
    >
      {jobs.length === 0 && (
        <Panel title="No open jobs right now">
          New jobs appear here as they open. Please look again soon.
        </Panel>
      )}
      {jobs.map((job) => (
        <JobLink key={job.id} job={job} company={company} />
      ))}
      <PrivacyLink slug={company.slug} />
    </Shell>
  );
}
