import { parse as parsePartial } from 'partial-json';
import { z } from 'zod';
import { ModelError } from './models/language-model';

/** Small models slip into markdown whatever they are told. */
const line = z
  .string()
  .max(3000)
  .transform((text) => text.replace(/\*\*|^#+\s|[^\P{Cc}\n]/gu, '').trim());
const lines = z.array(line).max(30);

const replySchema = z
  .object({ summary: line, responsibilities: lines, qualities: lines, paragraphs: lines, bullets: lines })
  .partial();
export type ModelReply = z.output<typeof replySchema>;

/** Ollama has no `refusal` field, and a schema forces a refusal into the first string. */
const DECLINES =
  /^(?:I(?:['’]m| am) (?:sorry|unable|not able)|Sorry,|I (?:can(?:['’]t|not)|won['’]t) |As an AI)/i;

/** Some servers leave reasoning or a code fence around the JSON. */
function jsonPart(text: string): string {
  const answer = text.replace(/^\s*<think>[^]*?(?:<\/think>|$)/, '');
  return answer.replace(/^\s*```(?:json)?|```\s*$/g, '');
}

/** What can be read of a reply that is still arriving. */
export function readSoFar(text: string): ModelReply {
  try {
    return replySchema.parse(parsePartial(jsonPart(text)));
  } catch {
    return {};
  }
}

/** A server may ignore the schema, so a finished reply is checked again. */
export function readFinished(text: string, fields: string[]): ModelReply {
  let reply: ModelReply;
  try {
    reply = replySchema.parse(JSON.parse(jsonPart(text)));
  } catch {
    throw new ModelError(DECLINES.test(text.trim()) ? 'refused' : 'invalid');
  }
  const asked = fields.map((name) => [reply[name as keyof ModelReply] ?? []].flat().filter(Boolean));
  if (asked.some(([first = '']) => DECLINES.test(first))) throw new ModelError('refused');
  if (asked.some((texts) => texts.length === 0)) throw new ModelError('invalid');
  return reply;
}
