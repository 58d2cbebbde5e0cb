import { draftingApi, NO_COMPANY_TEXT, type Employer } from '@hiring/shared/drafting';
import { useMe } from '../me';
import { useRead } from '../queries';

/** The company as postings describe it. Its own text is blank until `isLoaded`. */
export function useEmployer(): { employer: Employer; isLoaded: boolean } {
  const { name, locale, currency } = useMe().company;
  const text = useRead(draftingApi.companyText).data;
  return { employer: { ...NO_COMPANY_TEXT, ...text, name, locale, currency }, isLoaded: text !== undefined };
}
