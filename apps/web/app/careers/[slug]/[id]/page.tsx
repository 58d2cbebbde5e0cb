import { jobLine, jobPostingJson, payLine } from '@hiring/shared/careers';
import type { Metadata } from 'next';
import type { ReactElement } from 'react';
import { ApplyForm } from '@/components/careers/apply-form';
import { PrivacyLink } from '@/components/careers/privacy-link';
import { buttonStyle } from '@/components/ui/controls';
import { Panel, Shell } from '@/components/ui/shell';
import { loadCompany, loadJob } from '@/lib/careers';

interface Props {
  params: Promise<{ slug: string; id: string }>;
}

export async function generateMetadata({ params }: Props): Promise<Metadata> {
  const { slug, id } = await params;
  const [company, job] = await Promise.all([loadCompany(slug), loadJob(slug, id)]);
  if (!job) return { title: `Jobs at ${company.name}`, robots: { index: false } };
  return {
    title: `${job.title} at ${company.name}`,
    description: jobLine(job),
    alternates: { canonical: job.url },
  };
}

export default async function JobRoute({ params }: Props): Promise<ReactElement> {
  const { slug, id } = await params;
  const [company, job] = await Promise.all([loadCompany(slug), loadJob(slug, id)]);
  const allJobs = `/careers/${company.slug}`;
  if (!job) {
    return (
      <Shell kicker={company.name} title="This job is not taking applications">
        <Panel>
          It has been filled, closed or paused. If you have applied, the hiring team has your application.
          <a href={allJobs} className={buttonStyle()}>
            See open jobs
          </a>
        </Panel>
      </Shell>
    );
  }
  const pay = payLine(job, company.locale);
  return (
    <Shell kicker={company.name} title={job.title} lead={jobLine(job)}>
      <script type="application/ld+json" dangerouslySetInnerHTML={{ __html: jobPostingJson(job, company) }} />
      {pay && <p className="text-title -mt-3 text-lg font-bold">{pay}</p>}
      <nav className="flex gap-2 *:grow sm:*:grow-0">
        <a href={allJobs} className={buttonStyle('plain')}>
          All jobs
        </a>
        <a href="#apply" className={buttonStyle()}>
          Apply
        </a>
      </nav>
      <Panel>
        {/* The server cleaned it when it was saved. */}
        <div className="rich-text" dir="auto" dangerouslySetInnerHTML={{ __html: job.descriptionHtml }} />
      </Panel>
      <div id="apply" className="scroll-mt-4">
        <ApplyForm company={company} jobId={job.id} />
      </div>
      <PrivacyLink slug={company.slug} />
    </Shell>
  );
}
