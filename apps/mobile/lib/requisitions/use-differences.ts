import {
  describeChanges,
  termChanges,
  type Difference,
  type Term,
  type Terms,
} from '@hiring/shared/requisitions';
import { useDepartments } from '../headcount/departments';
import { useMe } from '../me';
import { useMemberName } from '../members';

/** How two sets of terms differ, in words, with names in place of ids. */
export function useDifferences(before: Terms, after: Terms, names: Term[]): Difference[] {
  const memberName = useMemberName();
  const departments = useDepartments().data;
  const nameOf = (id: string): string | undefined =>
    memberName(id) ?? departments?.find((each) => each.id === id)?.name;
  return describeChanges(termChanges(before, after, names), { locale: useMe().locale, nameOf });
}
