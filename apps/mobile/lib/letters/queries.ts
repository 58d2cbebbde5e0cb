import { letterheadApi, templateApi, type Letterhead, type OfferTemplate } from '@hiring/shared/letters';
import type { UseQueryResult } from '@tanstack/react-query';
import { useAll, useRead } from '../queries';

export function useTemplates(archived = false): UseQueryResult<OfferTemplate[]> {
  return useAll(templateApi.list, { query: { archived } });
}

export function useLetterhead(): UseQueryResult<Letterhead> {
  return useRead(letterheadApi.read);
}
