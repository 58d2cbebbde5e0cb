import {
  scoreSchema,
  SOURCE_LABELS,
  SOURCES,
  yearsSchema,
  type CandidateFilters,
} from '@hiring/shared/candidates';
import { EDUCATION_LABELS, EDUCATION_LEVELS } from '@hiring/shared/terms';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { Button, ChipField, NumberField, optionsOf, Row, Sheet, SkillsField } from '@/components/ui';
import { useSchemaForm } from '@/lib/form';

const schema = z
  .object({
    skills: z.array(z.string().max(100, 'Use at most 100 characters.')).max(20, 'Choose at most 20 skills.'),
    minYears: yearsSchema.nullable(),
    education: z.enum(EDUCATION_LEVELS).nullable(),
    source: z.enum(SOURCES).nullable(),
    scoreMin: scoreSchema.nullable(),
    scoreMax: scoreSchema.nullable(),
  })
  .refine(({ scoreMin, scoreMax }) => (scoreMin ?? 0) <= (scoreMax ?? 100), {
    path: ['scoreMin'],
    error: 'This is above the highest score.',
  });

const ANY = { value: null, label: 'Any' };
const LEVELS = [ANY, ...optionsOf(EDUCATION_LABELS).filter(({ value }) => value !== 'none')];

interface FilterSheetProps {
  filters: CandidateFilters;
  onChange: (change: CandidateFilters) => void;
  onClose: () => void;
}

export function FilterSheet({ filters, onChange, onClose }: FilterSheetProps): ReactElement {
  const {
    skills = [],
    minYears = null,
    education = null,
    source = null,
    scoreMin = null,
    scoreMax = null,
  } = filters;
  const form = useSchemaForm(schema, { skills, minYears, education, source, scoreMin, scoreMax });

  async function apply(values: Partial<z.output<typeof schema>>): Promise<void> {
    const names = schema.keyof().options;
    onChange(Object.fromEntries(names.map((name) => [name, values[name] ?? undefined])));
    onClose();
  }
  return (
    <Sheet
      title="Filters"
      onClose={onClose}
      footer={
        <>
          <Button label="Clear" look="plain" onPress={() => apply({})} />
          <Button label="Show candidates" grow onPress={form.submit(apply)} />
        </>
      }
    >
      <SkillsField label="Skills" hint="Candidates must have all of them." {...form.bind('skills')} />
      <NumberField label="Minimum experience" unit="years" decimal {...form.bind('minYears')} />
      <Row top>
        <NumberField label="Lowest score" placeholder="0" grow {...form.bind('scoreMin')} />
        <NumberField label="Highest score" placeholder="100" grow {...form.bind('scoreMax')} />
      </Row>
      <ChipField label="Minimum education" options={LEVELS} {...form.bind('education')} />
      <ChipField label="Source" options={[ANY, ...optionsOf(SOURCE_LABELS)]} {...form.bind('source')} />
    </Sheet>
  );
}
