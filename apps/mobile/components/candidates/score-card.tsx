import type { Application } from '@hiring/shared/candidates';
import { counted } from '@hiring/shared/format';
import { SCORE_WEIGHTS, type ScoreBreakdown } from '@hiring/shared/score';
import { EDUCATION_LABELS } from '@hiring/shared/terms';
import type { ReactElement, ReactNode } from 'react';
import { Badge, Card, Column, Meter, Row, Txt } from '@/components/ui';
import { ScoreRing } from './marks';

interface PartProps {
  title: string;
  part: keyof ScoreBreakdown;
  breakdown: ScoreBreakdown;
  detail: string;
  children?: ReactNode;
}

function Part({ title, part, breakdown, detail, children }: PartProps): ReactElement {
  const points = `${breakdown[part]} of ${SCORE_WEIGHTS[part]}`;
  return (
    <Column gap="xs">
      <Row spread>
        <Txt kind="label">{title}</Txt>
        <Txt kind="label">{points}</Txt>
      </Row>
      <Meter
        parts={[{ value: breakdown[part], color: 'accent' }]}
        total={SCORE_WEIGHTS[part]}
        label={`${title}: ${points}`}
      />
      <Txt kind="quiet">{detail}</Txt>
      {children}
    </Column>
  );
}

function Breakdown({
  application,
  breakdown,
}: {
  application: Application;
  breakdown: ScoreBreakdown;
}): ReactElement {
  const { matchedSkills, scoredOn, requirements } = application;
  const { requiredSkills, minYears, educationLevel } = requirements;
  const years = scoredOn?.yearsExperience ?? null;
  const held = scoredOn?.educationLevel;
  const needs = (what: string | false): string => (what ? `Needs: ${what}` : 'None required');
  return (
    <>
      <Part
        title="Skills"
        part="skills"
        breakdown={breakdown}
        detail={
          requiredSkills.length
            ? `${matchedSkills.length} of ${counted(requiredSkills.length, 'required skill')}`
            : needs(false)
        }
      >
        <Row wrap>
          {requiredSkills.map((skill) =>
            matchedSkills.includes(skill) ? (
              <Badge key={skill} label={skill} tone="good" icon="checkmark" />
            ) : (
              <Badge key={skill} label={`${skill}: not found`} />
            ),
          )}
        </Row>
      </Part>
      <Part
        title="Experience"
        part="experience"
        breakdown={breakdown}
        detail={`${years === null ? 'Not known' : counted(years, 'year')} · ${needs(minYears > 0 && counted(minYears, 'year'))}`}
      />
      <Part
        title="Education"
        part="education"
        breakdown={breakdown}
        detail={`${held ? EDUCATION_LABELS[held] : 'Not known'} · ${needs(educationLevel !== 'none' && EDUCATION_LABELS[educationLevel])}`}
      />
    </>
  );
}

/** `children` say how the CV is faring, and offer a correction. */
export function ScoreCard({
  application,
  children,
}: {
  application: Application;
  children: ReactNode;
}): ReactElement {
  const { score, scoreBreakdown } = application;
  return (
    <Card>
      <Row gap="gap">
        <ScoreRing score={score} size={60} />
        <Column gap={0} grow>
          <Txt kind="strong">{score === null ? 'No score yet' : 'Score'}</Txt>
          <Txt kind="quiet">
            {score === null
              ? 'It needs a CV, or skills and experience entered by hand.'
              : 'A guide only. It never moves anyone.'}
          </Txt>
        </Column>
      </Row>
      {scoreBreakdown && <Breakdown application={application} breakdown={scoreBreakdown} />}
      {children}
    </Card>
  );
}
