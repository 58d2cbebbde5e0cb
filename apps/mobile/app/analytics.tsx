import { analyticsApi, analyticsQuery } from '@hiring/shared/analytics';
import { useState, type ReactElement } from 'react';
import { RangePicker, type Range } from '@/components/analytics/range-picker';
import { Report } from '@/components/analytics/report';
import { RequisitionField } from '@/components/requisitions/requisition-field';
import { Loaded, Page } from '@/components/ui';
import { useRead } from '@/lib/queries';

export default function AnalyticsRoute(): ReactElement {
  const [range, setRange] = useState<Range>({});
  const [requisitionId, setRequisitionId] = useState<string | null>(null);
  const { data: query, error } = analyticsQuery.safeParse({
    ...range,
    requisitionId: requisitionId ?? undefined,
  });
  const report = useRead(analyticsApi.read, { query }, { enabled: !error, keepPrevious: true });
  return (
    <Page title="Analytics">
      <RangePicker range={range} onChange={setRange} error={error?.issues[0]?.message} />
      <RequisitionField
        label="Requisition"
        none="All requisitions"
        value={requisitionId}
        onChange={setRequisitionId}
      />
      {!error && (
        <Loaded query={report}>
          {(data) => <Report report={data} isNarrowed={Boolean(range.from ?? range.to ?? requisitionId)} />}
        </Loaded>
      )}
    </Page>
  );
}
