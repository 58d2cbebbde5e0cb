import type { CandidateRow } from '@hiring/shared/candidates';
import { counted, dotted } from '@hiring/shared/format';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar, Card, Column, Icon, Row, Txt } from '@/components/ui';
import { ScoreRing, StageMark } from './marks';

interface CandidateCardProps {
  row: CandidateRow;
  onPress?: (row: CandidateRow) => void;
  /** Set while several are being chosen. */
  selected?: boolean;
}

export const CandidateCard = memo(function CandidateCard({
  row,
  onPress,
  selected,
}: CandidateCardProps): ReactElement {
  const { name, application, applicationCount, yearsExperience, score } = row;
  return (
    <Card onPress={onPress && (() => onPress(row))}>
      <Row gap="gap">
        {selected === undefined ? (
          <Avatar name={name} />
        ) : (
          <View
            role="img"
            aria-label={selected ? 'Selected' : 'Not selected'}
            style={{ width: 44, alignItems: 'center' }}
          >
            {application && (
              <Icon
                name={selected ? 'checkmark-circle' : 'ellipse-outline'}
                color={selected ? 'action' : 'quiet'}
                size={28}
              />
            )}
          </View>
        )}
        <Column gap="xs" grow>
          <Txt kind="strong" numberOfLines={2}>
            {name}
          </Txt>
          <Txt kind="quiet" numberOfLines={2}>
            {dotted(
              application?.requisitionTitle ?? 'No application',
              yearsExperience !== null && counted(yearsExperience, 'year'),
            )}
          </Txt>
          {application && (
            <Row wrap>
              <StageMark {...application} />
              {applicationCount > 1 && <Txt kind="quiet">{counted(applicationCount, 'application')}</Txt>}
            </Row>
          )}
        </Column>
        <ScoreRing score={score} />
      </Row>
    </Card>
  );
});
