import { candidateQuery, SOURCE_LABELS, type CandidateFilters } from '@hiring/shared/candidates';
import { EDUCATION_LABELS } from '@hiring/shared/terms';

export interface ActiveFilter {
  label: string;
  /** What takes it off again. */
  without: CandidateFilters;
}

const filterSchema = candidateQuery.omit({ q: true, limit: true, cursor: true });

/** The filters live in the route's parameters, so that Home and requisitions can link to a filtered list. */
export function filtersIn(params: object): CandidateFilters {
  const given = Object.entries(params).filter(([, value]) => value);
  return filterSchema.safeParse(Object.fromEntries(given)).data ?? {};
}

export function paramsOf(change: CandidateFilters): Record<string, string | undefined> {
  return Object.fromEntries(
    Object.entries(change).map(([name, value]) => [name, String(value ?? '') || undefined]),
  );
}

/** The filters of the filter sheet, as a person would say them. */
export function activeFilters(filters: CandidateFilters): ActiveFilter[] {
  const { skills = [], minYears, education, source, scoreMin, scoreMax } = filters;
  const hasRange = scoreMin !== undefined || scoreMax !== undefined;
  const all: [label: string | false | undefined, CandidateFilters][] = [
    ...skills.map((skill): [string, CandidateFilters] => {
      const others = skills.filter((other) => other !== skill);
      return [skill, { skills: others.length > 0 ? others : undefined }];
    }),
    [Boolean(minYears) && `${minYears}+ years`, { minYears: undefined }],
    [education && `${EDUCATION_LABELS[education]} or higher`, { education: undefined }],
    [source && SOURCE_LABELS[source], { source: undefined }],
    [hasRange && `Score ${scoreMin ?? 0}–${scoreMax ?? 100}`, { scoreMin: undefined, scoreMax: undefined }],
  ];
  return all.flatMap(([label, without]) => (label ? [{ label, without }] : []));
}
