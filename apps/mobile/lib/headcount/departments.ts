import { departmentApi, type Department } from '@hiring/shared/headcount';
import type { UseQueryResult } from '@tanstack/react-query';
import { useAll } from '@/lib/queries';

export function useDepartments(): UseQueryResult<Department[]> {
  return useAll(departmentApi.list);
}

export function useDepartmentOptions(): { value: string; label: string }[] {
  return (useDepartments().data ?? [])
    .map(({ id, name }) => ({ value: id, label: name }))
    .sort((a, b) => a.label.localeCompare(b.label));
}
