import { everyPage, isRefusal } from '@hiring/shared/api';
import { careersApi, type CareersPage, type JobSummary, type PublicJob } from '@hiring/shared/careers';
import { cache } from 'react';
import { serverApi } from './server-api';

// Cached for one request, in which a page and its metadata both ask.
export const loadCompany = cache((slug: string): Promise<CareersPage> =>
  serverApi.call(careersApi.page, { params: { slug } }),
);

export function loadJobs(slug: string): Promise<JobSummary[]> {
  return everyPage((query) => serverApi.call(careersApi.jobs, { params: { slug }, query }));
}

/** Null for a job that is held or closed. */
export const loadJob = cache((slug: string, id: string): Promise<PublicJob | null> =>
  serverApi.call(careersApi.job, { params: { slug, id } }).catch((error: unknown) => {
    if (isRefusal(error, 'not_hiring')) return null;
    throw error;
  }),
);
