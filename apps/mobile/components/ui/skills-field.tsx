import { skillKey, suggestSkills, uniqueSkills } from '@hiring/shared/skills';
import { useState, type ReactElement } from 'react';
import type { FieldProps } from './field-frame';
import { Column, Row } from './layout';
import { Chip } from './pill';
import { TextField } from './text-field';

interface SkillsFieldProps extends FieldProps {
  value: string[];
  onChange: (skills: string[]) => void;
}

/** A comma, Enter or a suggestion adds a skill. A pasted list adds them all. */
export function SkillsField({ value, onChange, ...field }: SkillsFieldProps): ReactElement {
  const [typed, setTyped] = useState('');
  const suggestions = suggestSkills(typed, value, 5);
  function add(skills: string[], rest = ''): void {
    const added = skills.flatMap((skill) => skill.trim() || []);
    if (added.length > 0) onChange(uniqueSkills([...value, ...added]));
    setTyped(rest);
  }
  function type(text: string): void {
    const parts = text.split(/[,;\n，、]/);
    add(parts.slice(0, -1), parts.at(-1));
  }
  /** Leaving the field keeps a whole skill. Part of one waits, since the press may be on a suggestion. */
  function leave(): void {
    if (suggestions.length === 0 || suggestions.some((skill) => skillKey(skill) === skillKey(typed)))
      add([typed]);
  }
  const offered = typed.trim() ? uniqueSkills([...suggestions, typed.trim()]) : [];
  return (
    <Column gap={0}>
      <TextField
        {...field}
        value={typed}
        onChange={type}
        placeholder="Type a skill"
        autoCorrect={false}
        blurOnSubmit={false}
        onBlur={leave}
        onSubmitEditing={() => add([typed])}
      />
      <Row wrap style={{ rowGap: 0 }}>
        {value.map((skill) => (
          <Chip
            key={skill}
            label={skill}
            selected
            icon="close"
            onPress={() => onChange(value.filter((each) => each !== skill))}
          />
        ))}
        {offered.map((skill) => (
          <Chip key={`add ${skill}`} label={skill} icon="add" onPress={() => add([skill])} />
        ))}
      </Row>
    </Column>
  );
}
