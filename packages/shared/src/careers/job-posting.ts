import type { EmploymentType } from '../terms';
import type { CareersPage, PublicJob } from './careers';

const TYPES: Record<EmploymentType, string> = {
  full_time: 'FULL_TIME',
  part_time: 'PART_TIME',
  contract: 'CONTRACTOR',
};

/** schema.org's JobPosting, as text that is safe inside a script element. */
export function jobPostingJson(job: PublicJob, company: CareersPage): string {
  const { pay, country } = job;
  const address = {
    '@type': 'PostalAddress',
    addressLocality: job.location,
    addressCountry: country ?? undefined,
  };
  const place =
    job.workplace === 'remote'
      ? {
          jobLocationType: 'TELECOMMUTE',
          applicantLocationRequirements: country ? { '@type': 'Country', name: country } : undefined,
        }
      : { jobLocation: { '@type': 'Place', address } };
  const posting = {
    '@context': 'https://schema.org',
    '@type': 'JobPosting',
    title: job.title,
    description: job.descriptionHtml,
    url: job.url,
    identifier: { '@type': 'PropertyValue', name: company.name, value: job.id },
    datePosted: job.postedAt,
    employmentType: TYPES[job.employmentType],
    hiringOrganization: { '@type': 'Organization', name: company.name },
    directApply: true,
    ...place,
    ...(pay && {
      baseSalary: {
        '@type': 'MonetaryAmount',
        currency: pay.currency,
        value: {
          '@type': 'QuantitativeValue',
          minValue: pay.min,
          maxValue: pay.max,
          unitText: pay.period.toUpperCase(),
        },
      },
    }),
  };
  return JSON.stringify(posting).replaceAll('<', '\\u003c');
}
