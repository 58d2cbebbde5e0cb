import { templateApi, templateContentSchema, type TemplateContent } from '@hiring/shared/letters';
import { EMPLOYMENT_LABELS, type EmploymentType } from '@hiring/shared/terms';
import { useState, type ReactElement } from 'react';
import { PdfView } from '@/components/documents/pdf-view';
import { Chip, ChipStrip, ChoiceChip, Column, NotLoaded, Notice, optionsOf } from '@/components/ui';
import { useRead } from '@/lib/queries';
import { space } from '@/lib/theme';

/** The server's own PDF of a template, saved or not, with sample values. Fills its parent. */
export function TemplatePreview({ content }: { content: TemplateContent }): ReactElement {
  const [employmentType, setEmploymentType] = useState<EmploymentType | null>(null);
  const [withOptional, setWithOptional] = useState(true);
  // The name is not printed, so the preview need not wait for one.
  const template = { ...content, name: 'Preview' };
  const unfit = templateContentSchema.safeParse(template).error?.issues[0]?.message;
  const body = { template, withOptional, employmentType: employmentType ?? undefined };
  const preview = useRead(templateApi.preview, { body }, { fresh: true, enabled: !unfit });
  const problems = unfit ? [unfit] : (preview.data?.problems ?? []);

  return (
    <Column gap={0} grow>
      <Column gap="sm" style={{ paddingHorizontal: space.md, paddingVertical: space.xs }}>
        <ChipStrip>
          <Chip
            label="With optional fields"
            icon={withOptional ? 'checkmark' : undefined}
            selected={withOptional}
            onPress={() => setWithOptional(!withOptional)}
          />
          <ChoiceChip
            label="Employment type"
            any="As suggested"
            options={optionsOf(EMPLOYMENT_LABELS)}
            value={employmentType}
            onChange={setEmploymentType}
          />
        </ChipStrip>
        {problems.length > 0 && (
          <Notice tone="waiting" message={unfit ?? `This sample could not be sent. ${problems.join(' ')}`} />
        )}
        {!unfit && !preview.data && <NotLoaded query={preview} />}
      </Column>
      {preview.data && <PdfView url={preview.data.url} />}
    </Column>
  );
}
