import type { Policy } from '@hiring/shared/approvals';
import { formatMoney } from '@hiring/shared/format';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Badge, Card, Column, Icon, Row, Txt } from '@/components/ui';
import { whenLine, whoLine } from '@/lib/approvals/wording';
import { useDepartments } from '@/lib/headcount/departments';
import { useMe } from '@/lib/me';
import { useMemberName } from '@/lib/members';

export function PolicyCard({ policy }: { policy: Policy }): ReactElement {
  const { company, locale } = useMe();
  const nameOf = useMemberName();
  const department = useDepartments().data?.find(({ id }) => id === policy.departmentId);
  return (
    <Card
      accent
      title={policy.departmentId ? (department?.name ?? 'Department') : 'Whole company'}
      aside={<Icon name="chevron-forward" />}
      onPress={() => router.push(`/settings/approvals/${policy.id}`)}
    >
      {policy.steps.map((step, index) => (
        <Row key={index} top gap="gap">
          <Badge label={`${index + 1}`} tone="action" />
          <Column gap={0} grow>
            <Txt kind="strong">{step.name}</Txt>
            <Txt kind="quiet">{whoLine(step, (id) => nameOf(id) ?? '…')}</Txt>
            <Txt kind="quiet">
              {whenLine(step, (amount) => formatMoney(amount, company.currency, locale))}
            </Txt>
          </Column>
        </Row>
      ))}
    </Card>
  );
}
