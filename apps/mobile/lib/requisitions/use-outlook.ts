import { approvalApi, type ApprovalPreview } from '@hiring/shared/approvals';
import { headcountApi, type BudgetEffect } from '@hiring/shared/headcount';
import { seatsWanted, termsSchema, type Requisition, type Terms } from '@hiring/shared/requisitions';
import { useSettled } from '../debounce';
import { useRead } from '../queries';

export interface Outlook {
  budget: BudgetEffect | undefined;
  approvers: ApprovalPreview | undefined;
}

/** What the terms being typed would do to the budget, and who would be asked. */
export function useOutlook(terms: Terms, requisition: Requisition | undefined): Outlook {
  const { departmentId, approverId, currency, payPeriod, replacesApplicationId } = terms;
  const figures = useSettled({
    headcount: termsSchema.shape.headcount.safeParse(terms.headcount).data ?? 1,
    salaryMax: termsSchema.shape.salaryMax.safeParse(terms.salaryMax).data ?? undefined,
  });
  const requested = requisition ? seatsWanted(requisition, { departmentId, ...figures }) : figures.headcount;
  const effect = useRead(
    headcountApi.effect,
    {
      params: { id: departmentId ?? '' },
      query: { requested, replacesApplicationId: replacesApplicationId ?? undefined },
    },
    { enabled: departmentId !== null, keepPrevious: true, fresh: true },
  );
  const budget = departmentId ? effect.data : undefined;
  const override = Boolean(budget?.shortfall);
  const preview = useRead(
    approvalApi.preview,
    {
      query: { ...figures, departmentId, currency, payPeriod, override, approverId: approverId ?? undefined },
    },
    { keepPrevious: true, fresh: true },
  );
  return { budget, approvers: preview.data };
}
