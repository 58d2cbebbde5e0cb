import type { Refusal } from '@hiring/shared/api';
import { DRAFT_UNAVAILABLE, MODEL_FAULTS, type ModelFault } from '@hiring/shared/drafting';
import { useState, type ReactElement } from 'react';
import { Button, Notice, Row, Sheet, Txt } from '@/components/ui';
import { useMe } from '@/lib/me';
import { ModelCard } from './model-card';

interface DraftFailureProps {
  failure: Refusal;
  onRetry: () => void;
  onOutline?: () => unknown;
}

export function DraftFailure({ failure, onRetry, onOutline }: DraftFailureProps): ReactElement {
  const isAdmin = useMe().can('administer');
  const [settingUp, setSettingUp] = useState(false);
  const reason = failure.details.reason as ModelFault | undefined;
  const needsSetUp = reason === 'not_set_up';
  // Most causes name server settings, which only an admin can act on.
  const told =
    reason && (isAdmin || reason === 'too_long' || reason === 'busy') ? MODEL_FAULTS[reason] : undefined;
  const detail = reason
    ? (told ?? (needsSetUp && 'An admin can set up AI drafting in Settings.'))
    : (Object.values(failure.fields)[0] ?? failure.message);
  return (
    <Notice tone="bad" message={DRAFT_UNAVAILABLE}>
      {detail ? (
        <Txt kind="quiet" color="body">
          {detail}
        </Txt>
      ) : null}
      <Row wrap gap="gap" style={{ rowGap: 0 }}>
        <Button label="Retry" icon="refresh" look="link" onPress={onRetry} />
        {onOutline && <Button label="Start from an outline" look="link" onPress={onOutline} />}
        {needsSetUp && isAdmin && (
          <Button label="Set up AI drafting" look="link" onPress={() => setSettingUp(true)} />
        )}
      </Row>
      {settingUp && (
        <Sheet title="AI drafting" onClose={() => setSettingUp(false)}>
          <ModelCard />
        </Sheet>
      )}
    </Notice>
  );
}
