import { isAboutFacts, WORDING_LANGUAGES, type Criteria, type Finding } from '@hiring/shared/drafting';
import { counted, listed } from '@hiring/shared/format';
import { EDUCATION_LABELS } from '@hiring/shared/terms';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Button, Card, Icon, Row, Tap, TONE_ICONS, Txt } from '@/components/ui';
import type { Review } from '@/lib/drafting/use-review';
import { space, TARGET, type Tone } from '@/lib/theme';

function Point({
  tone,
  message,
  children,
}: {
  tone: Tone;
  message: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <Row style={{ minHeight: TARGET - space.sm, paddingVertical: space.xs }}>
      <Icon name={TONE_ICONS[tone]} color={tone} size={18} />
      <Txt kind="quiet" color="body" grow>
        {message}
      </Txt>
      <View style={{ maxWidth: '42%' }}>{children}</View>
    </Row>
  );
}

function criteriaInWords({ requiredSkills = [], minYears, educationLevel }: Partial<Criteria>): string {
  const years = minYears ? [counted(minYears, 'year')] : [];
  return listed([
    ...requiredSkills,
    ...years,
    ...(educationLevel ? [EDUCATION_LABELS[educationLevel].toLowerCase()] : []),
  ]);
}

interface ReviewCardProps {
  review: Review;
  onFix: (finding: Finding) => void;
  onCriteria: () => void;
  onRewrite?: () => void;
}

export function ReviewCard({
  review: { findings, criteria, isCurrent },
  onFix,
  onCriteria,
  onRewrite,
}: ReviewCardProps): ReactElement | null {
  const maxHeight = useWindowDimensions().height * 0.22;
  const [isOpen, setIsOpen] = useState(true);
  if (!findings) return null;
  const offered = criteriaInWords(criteria);
  return (
    <Card style={{ padding: 0, overflow: 'hidden' }}>
      <Row spread style={{ paddingHorizontal: space.gap }}>
        <Tap aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)} style={{ flex: 1 }}>
          <Row gap="xs" style={{ minHeight: TARGET }}>
            <Txt kind="kicker" color={findings.some(isAboutFacts) ? 'bad' : 'quiet'}>
              {findings.length ? `Review · ${findings.length}` : 'Review'}
            </Txt>
            <Icon name={isOpen ? 'chevron-down' : 'chevron-forward'} size={16} />
          </Row>
        </Tap>
        {onRewrite && (
          <Button label="Rewrite a section" icon="sparkles-outline" look="link" writes onPress={onRewrite} />
        )}
      </Row>
      <ScrollView
        tabIndex={0}
        style={isOpen ? { maxHeight } : { display: 'none' }}
        contentContainerStyle={{ paddingHorizontal: space.gap, paddingBottom: space.xs }}
      >
        {!findings.some(isAboutFacts) && <Point tone="good" message="No conflict with the request found" />}
        {findings.map((finding, index) => (
          <Point
            key={index}
            tone={isAboutFacts(finding) ? 'bad' : 'waiting'}
            message={isAboutFacts(finding) ? `“${finding.quote}”: ${finding.message}` : finding.message}
          >
            {finding.fix && (
              <Button
                label={finding.fix.label}
                look="link"
                disabled={!isCurrent}
                onPress={() => onFix(finding)}
              />
            )}
          </Point>
        ))}
        {offered ? (
          <Point tone="action" message={`The text asks for ${offered}.`}>
            <Button label="Add to scoring" look="link" onPress={onCriteria} />
          </Point>
        ) : null}
        <Txt kind="quiet" style={{ paddingVertical: space.xs, fontSize: 12 }}>
          {WORDING_LANGUAGES}
        </Txt>
      </ScrollView>
    </Card>
  );
}
