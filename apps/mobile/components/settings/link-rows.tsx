import type { Permission } from '@hiring/shared/access';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ListRow, RowsCard, Section, type IconName } from '@/components/ui';
import { useMe } from '@/lib/me';

export type Link = [path: string, icon: IconName, title: string, detail: string, needs?: Permission];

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
