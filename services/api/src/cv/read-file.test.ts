import { DOCX, PDF } from '@hiring/shared/documents';
import { matchSkills } from '@hiring/shared/skills';
import { describe, expect, test } from 'vitest';
import { LAYOUTS } from '../../testing/cv-layouts.js';
import { PEOPLE, TODAY } from '../../testing/cv-people.js';
import { readCv } from './read-file';

describe.each(Object.entries(LAYOUTS))('%s', (layout, make) => {
  test.each(PEOPLE)('every fact of $name is read', async (person) => {
    const { text, facts } = await readCv(await make(person), layout.startsWith('PDF') ? PDF : DOCX, TODAY);
    const { name, email, phone, years, education, skills, absent } = person;
    expect(facts).toMatchObject({ name, email, phone, yearsExperience: years, educationLevel: education });
    expect(matchSkills([...skills, ...absent], text)).toEqual(skills);
    expect(matchSkills([...skills, ...absent], facts.skills.join(', '))).toEqual(skills);
  });
});
