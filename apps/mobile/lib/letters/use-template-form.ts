import { isRefusal } from '@hiring/shared/api';
import { chip, contentOf, templateApi, templateContentSchema, TERMS_TABLE } from '@hiring/shared/letters';
import type { OfferTemplate, TemplateContent } from '@hiring/shared/letters';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import type { z } from 'zod';
import { confirm } from '../confirm';
import { useSchemaForm, type Form } from '../form';
import { useLeaveGuard } from '../navigation';
import { useAction } from '../queries';

export type TemplateForm = Form<TemplateContent, TemplateContent>;

const BLANK: TemplateContent = {
  name: '',
  title: 'Offer of employment',
  employmentType: null,
  bodyHtml: `<p>Dear ${chip('candidate.name')},</p><p>We are pleased to offer you the position of ${chip('job.title')} at ${chip('company.name')}.</p>${TERMS_TABLE}<p>To accept, please sign by ${chip('date.expiry')}.</p>`,
  fields: [],
  allowsEdits: false,
  requiresCountersignature: false,
  requiresCode: false,
};

interface TemplateEditing {
  form: TemplateForm;
  save: () => void;
  /** Puts an earlier version in the form, unsaved. */
  load: (earlier: OfferTemplate) => void;
  /** Counts the loads, for the editor. */
  revision: number;
}

export function useTemplateForm(template?: OfferTemplate): TemplateEditing {
  // The form always holds every part, so the schema's defaults never apply.
  const schema = templateContentSchema as z.ZodType<TemplateContent, TemplateContent>;
  const [initial] = useState(() => (template ? contentOf(template) : BLANK));
  const form = useSchemaForm(schema, initial);
  const [edited, setEdited] = useState(template?.version ?? 0);
  const [revision, setRevision] = useState(0);
  const [createdId, setCreatedId] = useState<string>();
  const create = useAction(templateApi.create, { done: 'Template added' });
  const update = useAction(templateApi.save, { done: 'Template saved' });

  useLeaveGuard(form.unsaved && !createdId);
  useEffect(() => {
    if (createdId) router.replace(`/settings/templates/${createdId}`);
  }, [createdId]);

  async function saveOver(id: string, version: number, content: TemplateContent): Promise<void> {
    try {
      setEdited((await update.run({ params: { id }, body: { ...content, version } })).version);
    } catch (error) {
      if (!isRefusal(error, 'stale')) throw error;
      const message = `${error.message} If you save yours, theirs stays under Versions.`;
      if (!(await confirm({ title: 'Save yours as the newest?', message, yes: 'Save mine' }))) throw error;
      await saveOver(id, Number(error.details.version), content);
    }
  }

  return {
    form,
    revision,
    save: form.submit(async (content) => {
      if (template) await saveOver(template.id, edited, content);
      else setCreatedId((await create.run({ body: content })).id);
    }),
    load(earlier) {
      form.reset(contentOf(earlier), { keepDefaultValues: true });
      setRevision(revision + 1);
    },
  };
}
