import { dotted, formatInstant, listed } from '@hiring/shared/format';
import { templateApi, type OfferTemplate } from '@hiring/shared/letters';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Badge, Column, ListRow, Loaded, MoreMenu, Sheet, Txt } from '@/components/ui';
import { confirmDiscard } from '@/lib/confirm';
import { useMe } from '@/lib/me';
import { useAction, useAll } from '@/lib/queries';
import { showDone } from '@/lib/toast';

interface VersionsProps {
  template: OfferTemplate;
  onPick: (version: number) => unknown;
  onClose: () => void;
}

function VersionsSheet({ template, onPick, onClose }: VersionsProps): ReactElement {
  const { timeZone } = useMe();
  return (
    <Sheet title="Versions" onClose={onClose}>
      <Txt kind="quiet">Open a version to read it. Save it to make it the newest again.</Txt>
      <Loaded query={useAll(templateApi.versions, { params: { id: template.id } })}>
        {(versions) => (
          <Column gap={0}>
            {versions.map(({ version, savedAt, savedBy, changes }) => (
              <ListRow
                key={version}
                title={dotted(`Version ${version}`, listed(changes))}
                detail={dotted(savedBy ?? 'Standard letter', formatInstant(savedAt, timeZone))}
                aside={version === template.version ? <Badge label="In use" tone="good" /> : undefined}
                onPress={() => onPick(version)}
              />
            ))}
          </Column>
        )}
      </Loaded>
    </Sheet>
  );
}

interface MenuProps {
  template: OfferTemplate;
  unsaved?: boolean;
  onLoad?: (version: OfferTemplate) => void;
}

export function TemplateMenu({ template, unsaved, onLoad }: MenuProps): ReactElement {
  const [showsVersions, setShowsVersions] = useState(false);
  const read = useAction(templateApi.read, { refresh: false });
  const duplicate = useAction(templateApi.duplicate, { done: 'This is the copy' });
  const archive = useAction(templateApi.archive, { done: 'Template archived' });
  const params = { id: template.id };
  const mayDiscard = async (): Promise<boolean> => !unsaved || confirmDiscard();

  async function openVersion(version: number): Promise<void> {
    setShowsVersions(false);
    const earlier = (await mayDiscard()) && (await read.press({ params, query: { version } }));
    if (!earlier) return;
    onLoad?.(earlier);
    showDone(`Showing version ${version}`);
  }

  async function openCopy(): Promise<void> {
    const copy = await duplicate.press({ params });
    if (copy) router.push(`/settings/templates/${copy.id}`);
  }

  return (
    <>
      <MoreMenu
        items={[
          template.actions.includes('edit') && {
            label: 'Versions',
            icon: 'time-outline',
            onPress: () => setShowsVersions(true),
          },
          template.actions.includes('duplicate') && {
            label: 'Duplicate',
            detail: unsaved ? 'Copies the saved version.' : undefined,
            icon: 'copy-outline',
            writes: true,
            onPress: openCopy,
          },
          template.actions.includes('archive') && {
            label: 'Archive',
            detail: 'Offers that use it are not affected.',
            icon: 'archive-outline',
            writes: true,
            onPress: async () => (await mayDiscard()) && archive.press({ params }),
          },
        ]}
      />
      {showsVersions && (
        <VersionsSheet template={template} onPick={openVersion} onClose={() => setShowsVersions(false)} />
      )}
    </>
  );
}
