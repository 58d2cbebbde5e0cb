import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { Link } from '@/components/navigation/places';
import { ListRow, RowsCard, Section } from '@/components/ui';
import { useMe } from '@/lib/me';

/** The links that the member's role can use. */
export function LinkRows({ title, links }: { title: string; links: Link[] }): ReactElement | null {
  const me = useMe();
  const allowed = links.filter(([, , , , needs]) => !needs || me.can(needs));
  if (allowed.length === 0) return null;
  return (
    <Section title={title}>
      <RowsCard>
        {allowed.map(([path, icon, name, detail]) => (
          <ListRow key={path} icon={icon} title={name} detail={detail} onPress={() => router.push(path)} />
        ))}
      </RowsCard>
    </Section>
  );
}
