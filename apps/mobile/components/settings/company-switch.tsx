import { ROLE_LABELS } from '@hiring/shared/access';
import { authApi } from '@hiring/shared/accounts';
import type { ReactElement } from 'react';
import { ListRow, Notice, RowsCard, Section } from '@/components/ui';
import { useMe } from '@/lib/me';
import { useRead } from '@/lib/queries';
import { useEntry } from '@/lib/sign-in';

export function CompanySwitch(): ReactElement | null {
  const { company } = useMe();
  const others = useRead(authApi.companies).data?.items.filter(({ id }) => id !== company.id) ?? [];
  const entry = useEntry(authApi.switchCompany);
  if (others.length === 0) return null;
  return (
    <Section title="Switch company">
      {entry.failure && <Notice tone="bad" message={entry.failure} />}
      <RowsCard>
        {others.map(({ id, name, role }) => (
          <ListRow
            key={id}
            icon="swap-horizontal"
            title={name}
            detail={ROLE_LABELS[role]}
            disabled={entry.busy}
            onPress={() => entry.enter({ body: { companyId: id } })}
          />
        ))}
      </RowsCard>
    </Section>
  );
}
