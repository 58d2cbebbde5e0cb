import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findSkills, matchSkills, skillKey, suggestSkills, uniqueSkills } from './skills';

test.each([
  [['C', 'R'], 'React, CSS, R&D'],
  [['C'], 'C++, C#, Objective-C and C-level reporting for a Series C company'],
  [['C', 'R'], 'John C. Smith, J. R. Hartley, a class C licence, R$ 5.000, R & D'],
  [['Java'], 'JavaScript'],
  [['SQL'], 'NoSQL and MySQL'],
  [['JavaScript'], 'Node.js'],
  [['Go', 'Excel', 'Swift'], 'Go-to-market plans. I excel at swift answers and go far.'],
  [['Spring'], 'Intern, Spring 2019'],
  [['Redis'], 'red is a colour'],
  [['GitHub', 'Python'], 'github.com/someone python@example.com'],
  [['Project management'], 'ran the project, management agreed'],
])('%j is not found in %j', (wanted, text) => {
  expect(matchSkills(wanted, text)).toEqual([]);
});

test.each([
  [['C', 'R', 'C++', 'C#'], 'Languages: C/C++, C#, R'],
  [['R', 'Go'], 'Built models in R and services in Go.'],
  [['postgres', 'Kubernetes'], 'PostgreSQL on K8s'],
  [['NodeJS', 'PowerBI', '.NET', 'HTML'], 'Node.js, Power BI, ASP.NET, HTML5'],
  [['Cheese grading', 'Öffentlichkeitsarbeit'], 'Led CHEESE\nGRADING and offentlichkeitsarbeit'],
  [['Health and safety', 'Data visualization'], 'health & safety; data visualisation'],
  [['Customer service', 'Bookkeeping'], 'Atención al cliente, Buchhaltung'],
  [['Airflow', 'REST APIs'], 'Apache Airﬂow behind a REST API'],
  [['数据分析', 'Python'], '熟悉Python数据分析工具'],
])('%j is found in %j, in its own spelling', (wanted, text) => {
  expect(matchSkills(wanted, text)).toEqual(wanted);
});

test('a skill in no list matches as a whole term, and never inside a longer word', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^zq[a-r]{3,10}$/), (skill) => {
      expect(matchSkills([skill], `Good at ${skill.toUpperCase()}, mostly.`)).toEqual([skill]);
      expect(matchSkills([skill], `Good at un${skill} and ${skill}ing.`)).toEqual([]);
    }),
  );
});

test('aliases share one key and one name', () => {
  expect(skillKey(' postgres ')).toBe(skillKey('PostgreSQL'));
  expect(new Set(['C', 'C++', 'C#'].map(skillKey)).size).toBe(3);
  expect(uniqueSkills(['JS', 'JavaScript', 'SQL'])).toEqual(['JS', 'SQL']);
});

test('known skills are listed in the order of their mention', () => {
  expect(findSkills('Wound care, triage and MS Excel')).toEqual(['Wound care', 'Triage', 'Excel']);
});

test('suggestions start with the closest skill, and leave out the chosen ones', () => {
  expect(suggestSkills('pyt')[0]).toBe('Python');
  expect(suggestSkills('postg', ['Postgres'])).toEqual([]);
});
