// Stored notices name members by id, so that erasing a member leaves their name in none.
import type { NamedRoster } from './roster';

export const mention = (memberId: string): string => `{${memberId}}`;

export function withNames(text: string, { nameOf }: NamedRoster): string {
  return text.replace(/\{([\da-f-]{36})\}/g, (_, id: string) => nameOf(id));
}
