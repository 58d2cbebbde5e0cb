import { BUSINESS_AND_SERVICE_JOBS } from './business-and-service';
import { FRONT_LINE_JOBS } from './front-line';
import type { JobFamily } from './job-family';
import { PRODUCT_AND_SALES_JOBS } from './product-and-sales';
import { PROFESSIONAL_JOBS } from './professional';
import { SPECIALIST_JOBS } from './specialist';

export type { JobFamily };

export const ANY_JOB: JobFamily = {
  titles: /./,
  purpose: 'take charge of your own area of work and help the team reach its goals',
  duties: [
    'Plan your work and see it through to the end',
    'Work with colleagues across the company on shared goals',
    'Keep others informed of progress and problems',
    'Suggest and try better ways of working',
  ],
  qualities: ['Clear communication', 'Care for the quality of your work'],
};

export const JOB_FAMILIES: JobFamily[] = [
  ...FRONT_LINE_JOBS,
  ...PROFESSIONAL_JOBS,
  ...SPECIALIST_JOBS,
  ...PRODUCT_AND_SALES_JOBS,
  ...BUSINESS_AND_SERVICE_JOBS,
];
