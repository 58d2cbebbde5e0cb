import { candidateApi, newCandidateSchema, type NewCandidate } from '@hiring/shared/candidates';
import { documentApi } from '@hiring/shared/documents';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { RequisitionField } from '@/components/requisitions/requisition-field';
import { Button, Card, FormPage, Notice, Txt } from '@/components/ui';
import { agreeToMerge } from '@/lib/candidates/duplicates';
import { useCvPrefill } from '@/lib/candidates/use-cv-prefill';
import { useSchemaForm } from '@/lib/form';
import { useAction } from '@/lib/queries';
import { messageOf, showDone, showFailure } from '@/lib/toast';
import { DetailFields } from './detail-fields';

const BLANK = {
  name: '',
  email: '',
  phone: '',
  source: 'sourced',
  yearsExperience: null,
  educationLevel: null,
} as const;

export function NewCandidateForm({ requisitionId }: { requisitionId?: string }): ReactElement {
  const form = useSchemaForm(newCandidateSchema, {
    ...BLANK,
    skills: [],
    requisitionId: requisitionId || null,
  });
  const cv = useCvPrefill(form);
  const create = useAction(candidateApi.create);
  const addDetails = useAction(candidateApi.addDetails);
  const upload = useAction(documentApi.upload);
  const [saved, setSaved] = useState(false);

  async function save(values: NewCandidate): Promise<void> {
    const body = cv.typedOnly(values);
    const { id, applications } = await create
      .run({ body })
      .catch(async (error: unknown) => addDetails.run({ params: { id: await agreeToMerge(error) }, body }));
    setSaved(true);
    const applicationId = applications.find((each) => each.requisitionId === body.requisitionId)?.id;
    let tab = 'overview';
    try {
      if (cv.picked)
        await upload.run({ params: { id }, body: { kind: 'cv', applicationId }, file: cv.picked.file });
      showDone('Candidate saved');
    } catch (error) {
      showFailure(`The candidate is saved, but the CV is not. ${messageOf(error)}`);
      tab = 'documents';
    }
    router.replace({ pathname: `/candidates/${id}`, params: { tab, applicationId } });
  }
  return (
    <FormPage
      needs="recruit"
      title="Add candidate"
      form={{ ...form, unsaved: form.unsaved && !saved }}
      saveLabel="Save candidate"
      waiting={cv.reading}
      onSave={save}
    >
      <Card title="CV">
        <Txt kind={cv.picked ? 'body' : 'quiet'}>
          {cv.picked?.name ?? 'A PDF or DOCX, up to 10 MB. It fills in the fields that are still empty.'}
        </Txt>
        {cv.problem && <Notice tone={cv.picked ? 'waiting' : 'bad'} message={cv.problem} />}
        <Button
          label={cv.picked ? 'Choose another CV' : 'Choose CV'}
          icon="cloud-upload-outline"
          look="plain"
          writes
          busy={cv.reading}
          onPress={cv.choose}
        />
        <RequisitionField
          label="Requisition"
          hint="The CV is scored against it."
          none="None yet"
          status={['open', 'on_hold', 'approved']}
          {...form.bind('requisitionId')}
        />
      </Card>
      <DetailFields form={form} />
    </FormPage>
  );
}
