import { LANGUAGE_LABELS, LENGTH_LABELS, NOTES_CHARS, TONE_LABELS } from '@hiring/shared/drafting';
import { dotted } from '@hiring/shared/format';
import { useState, type ReactElement } from 'react';
import { Chip, ChipField, Column, optionsOf, Row, TextField } from '@/components/ui';
import type { Brief } from '@/lib/drafting/use-drafting';

interface BriefFieldsProps {
  brief: Brief;
  onChange: (brief: Brief) => void;
  unfolded?: boolean;
}

export function BriefFields({ brief, onChange, unfolded = false }: BriefFieldsProps): ReactElement {
  const [showsStyle, setShowsStyle] = useState(unfolded);
  const { notes, tone, length, language } = brief;
  return (
    <Column gap="sm">
      <TextField
        label="Notes for the draft"
        placeholder="What will they do? What matters most?"
        hint="Optional, and not saved with the request."
        multiline
        maxLength={NOTES_CHARS}
        value={notes}
        onChange={(typed) => onChange({ ...brief, notes: typed })}
      />
      {showsStyle ? (
        <>
          <ChipField
            label="Tone"
            options={optionsOf(TONE_LABELS)}
            value={tone}
            onChange={(picked) => onChange({ ...brief, tone: picked })}
          />
          <ChipField
            label="Length"
            options={optionsOf(LENGTH_LABELS)}
            value={length}
            onChange={(picked) => onChange({ ...brief, length: picked })}
          />
          <ChipField
            label="Language"
            options={optionsOf(LANGUAGE_LABELS)}
            value={language}
            onChange={(picked) => onChange({ ...brief, language: picked })}
          />
        </>
      ) : (
        <Row>
          <Chip
            label={dotted(TONE_LABELS[tone], LENGTH_LABELS[length], LANGUAGE_LABELS[language])}
            icon="chevron-down"
            onPress={() => setShowsStyle(true)}
          />
        </Row>
      )}
    </Column>
  );
}
