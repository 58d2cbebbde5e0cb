import { fold } from '@hiring/shared/format';

export const skillKey = (skill: string): string => fold(skill).trim();

export function matchSkills(skills: string[], text: string): string[] {
  const words = ` ${fold(text).replace(/[\s,;()]+|\.(\s|$)/g, ' ')} `;
  return skills.filter((skill) => words.includes(` ${skillKey(skill)} `));
}
