import { newStageSchema, STAGE_KIND_LABELS, stageApi, type Stage } from '@hiring/shared/candidates';
import { useState, type ReactElement } from 'react';
import { ChipField, FormSheet, optionsOf, TextField, Txt } from '@/components/ui';
import { useSchemaForm } from '@/lib/form';
import { useAction } from '@/lib/queries';

interface StageSheetProps {
  stage?: Stage;
  onRemove?: () => void;
  onClose: () => void;
}

export function StageSheet({ stage, onRemove, onClose }: StageSheetProps): ReactElement {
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

export function RemoveSheet({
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
