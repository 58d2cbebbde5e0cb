import { httpApi } from '@hiring/shared/client';

/** The API from the browser: these pages and the API share an origin. */
export const api = httpApi({ origin: '' });
