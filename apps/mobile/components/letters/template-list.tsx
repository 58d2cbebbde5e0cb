import { counted, dotted, formatAge } from '@hiring/shared/format';
import type { OfferTemplate } from '@hiring/shared/letters';
import { EMPLOYMENT_LABELS } from '@hiring/shared/terms';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Badge, Card, Column, Icon, Notice, Row, Txt } from '@/components/ui';
import { useMe } from '@/lib/me';

export function LocalCheckAdvice(): ReactElement {
  return (
    <Notice message="The standard letters name no country's law. Have them checked where you hire before you use them." />
  );
}

function TemplateCard({ template }: { template: OfferTemplate }): ReactElement {
  const {
    id,
    name,
    employmentType,
    fields,
    version,
    savedAt,
    standard,
    requiresCountersignature,
    requiresCode,
  } = template;
  const { timeZone } = useMe();
  return (
    <Card accent onPress={() => router.push(`/settings/templates/${id}`)}>
      <Row>
        <Column gap={0} grow>
          <Txt kind="heading">{name}</Txt>
          <Txt kind="quiet">
            {dotted(
              employmentType ? EMPLOYMENT_LABELS[employmentType] : 'Any job',
              counted(fields.length, 'field'),
              !standard && `saved ${formatAge(savedAt, timeZone)}`,
            )}
          </Txt>
        </Column>
        <Icon name="chevron-forward" />
      </Row>
      <Row wrap>
        <Badge label={standard ? 'Standard' : `Version ${version}`} />
        {requiresCountersignature && <Badge label="Countersigned" tone="action" />}
        {requiresCode && <Badge label="Emailed code" tone="action" />}
      </Row>
    </Card>
  );
}

export function TemplateList({ templates }: { templates: OfferTemplate[] }): ReactElement {
  return (
    <>
      {templates.map((template) => (
        <TemplateCard key={template.id} template={template} />
      ))}
      {templates.some(({ standard }) => standard) && <LocalCheckAdvice />}
    </>
  );
}
