import { offerApi } from '@hiring/shared/offers';
import { useState, type ReactElement } from 'react';
import { IconButton, Loaded, Sheet, Toggle } from '@/components/ui';
import { useMe } from '@/lib/me';
import { useOnline } from '@/lib/online';
import { useAction, useRead } from '@/lib/queries';

function CodeToggle(): ReactElement {
  const save = useAction(offerApi.saveSettings, { done: 'Saved' });
  const online = useOnline();
  return (
    <Loaded query={useRead(offerApi.settings)}>
      {({ requireCode }) => (
        <Toggle
          label="Require an emailed code"
          hint="Candidates confirm a six-digit code before they sign. It applies to offers sent from now on."
          value={requireCode}
          disabled={save.busy || !online}
          onChange={(on) => void save.press({ body: { requireCode: on } })}
        />
      )}
    </Loaded>
  );
}

export function SigningSettings(): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  if (!useMe().can('administer')) return null;
  return (
    <>
      <IconButton icon="options-outline" label="Signing settings" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title="Signing settings" onClose={() => setIsOpen(false)}>
          <CodeToggle />
        </Sheet>
      )}
    </>
  );
}
