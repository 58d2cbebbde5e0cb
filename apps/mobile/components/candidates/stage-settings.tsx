import {
  newStageSchema,
  replacementsFor,
  STAGE_KIND_LABELS,
  stageApi,
  type Stage,
} from '@hiring/shared/candidates';
import { useState, type ReactElement } from 'react';
import {
  Button,
  ChipField,
  FormSheet,
  IconButton,
  ListRow,
  optionsOf,
  Page,
  Row,
  RowsCard,
  TextField,
  Txt,
} from '@/components/ui';
import { useSchemaForm } from '@/lib/form';
import { useMe } from '@/lib/me';
import { useAction } from '@/lib/queries';

interface StageSheetProps {
  stage?: Stage;
  onRemove?: () => void;
  onClose: () => void;
}

function StageSheet({ stage, onRemove, onClose }: StageSheetProps): ReactElement {
  const form = useSchemaForm(newStageSchema, { name: stage?.name ?? '', kind: stage?.kind ?? 'active' });
  const create = useAction(stageApi.create, { done: 'Stage added' });
  const rename = useAction(stageApi.rename, { done: 'Stage renamed' });
  const save = form.submit((body) =>
    (stage ? rename.run({ params: { id: stage.id }, body }) : create.run({ body })).then(onClose),
  );
  return (
    <FormSheet
      title={stage ? `Edit ${stage.name}` : 'New stage'}
      lead="Every requisition uses the same stages."
      form={form}
      action={{ label: 'Save', onPress: save }}
      other={onRemove && { label: 'Remove stage', look: 'danger', onPress: onRemove }}
      onClose={onClose}
    >
      <TextField label="Name" {...form.bind('name')} />
      {!stage && <ChipField label="Kind" options={optionsOf(STAGE_KIND_LABELS)} {...form.bind('kind')} />}
      {stage && !onRemove && (
        <Txt kind="quiet">It is the only stage of its kind, so it cannot be removed.</Txt>
      )}
    </FormSheet>
  );
}

function RemoveSheet({
  stage,
  others,
  onClose,
}: {
  stage: Stage;
  others: Stage[];
  onClose: () => void;
}): ReactElement {
  const [moveTo, setMoveTo] = useState(
    (others.find(({ order }) => order > stage.order) ?? others.at(-1))?.id,
  );
  const { press, busy } = useAction(stageApi.remove, { done: 'Stage removed' });
  const remove = async (): Promise<unknown> =>
    (await press({ params: { id: stage.id }, query: { moveTo } })) && onClose();
  return (
    <FormSheet
      title={`Remove ${stage.name}`}
      lead="Its applications move to another stage. Nobody is hired or rejected by this."
      form={{ busy, unsaved: false }}
      action={{ label: 'Remove and move', look: 'danger', onPress: remove }}
      onClose={onClose}
    >
      <ChipField
        label="Move them to"
        options={others.map(({ id, name }) => ({ value: id, label: name }))}
        value={moveTo}
        onChange={setMoveTo}
      />
    </FormSheet>
  );
}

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
