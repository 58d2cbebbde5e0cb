import { replacementsFor, STAGE_KIND_LABELS, stageApi, type Stage } from '@hiring/shared/candidates';
import { useState, type ReactElement } from 'react';
import { Button, IconButton, ListRow, Page, Row, RowsCard, Txt } from '@/components/ui';
import { useMe } from '@/lib/me';
import { useAction } from '@/lib/queries';
import { RemoveSheet, StageSheet } from './stage-sheets';

export function StageSettings({ stages }: { stages: Stage[] }): ReactElement {
  const administers = useMe().can('administer');
  const [open, setOpen] = useState<{ stage?: Stage; removing?: boolean }>();
  const reorder = useAction(stageApi.reorder);
  const close = (): void => setOpen(undefined);
  const others = open?.stage ? replacementsFor(open.stage, stages) : [];

  /** Swaps the stages at `upper` and just below it. */
  function swapButton(label: string, icon: 'arrow-up' | 'arrow-down', upper: number): ReactElement {
    const stageIds = stages.map(({ id }) => id);
    stageIds.splice(upper, 2, ...stageIds.slice(upper, upper + 2).reverse());
    const disabled = reorder.busy || upper < 0 || upper >= stages.length - 1;
    return (
      <IconButton
        icon={icon}
        label={label}
        writes
        disabled={disabled}
        onPress={() => reorder.press({ body: { stageIds } })}
      />
    );
  }
  return (
    <Page
      title="Pipeline stages"
      footer={administers && <Button label="Add stage" icon="add" grow writes onPress={() => setOpen({})} />}
    >
      <Txt>
        New applicants start in the first stage.{administers ? '' : ' An admin can change the stages.'}
      </Txt>
      <RowsCard>
        {stages.map((stage, index) => (
          <ListRow
            key={stage.id}
            title={stage.name}
            detail={STAGE_KIND_LABELS[stage.kind]}
            aside={
              administers && (
                <Row gap={0}>
                  {swapButton(`Move ${stage.name} up`, 'arrow-up', index - 1)}
                  {swapButton(`Move ${stage.name} down`, 'arrow-down', index)}
                  <IconButton
                    icon="create-outline"
                    label={`Edit ${stage.name}`}
                    writes
                    onPress={() => setOpen({ stage })}
                  />
                </Row>
              )
            }
          />
        ))}
      </RowsCard>
      {open?.stage && open.removing && <RemoveSheet stage={open.stage} others={others} onClose={close} />}
      {open && !open.removing && (
        <StageSheet
          stage={open.stage}
          onRemove={others.length > 0 ? () => setOpen({ ...open, removing: true }) : undefined}
          onClose={close}
        />
      )}
    </Page>
  );
}
