import { cleanHtml } from '../rich-text/clean-html';
import { serveTasks } from '../sandbox/serve-tasks';
import type { Reading } from './facts/facts';
import { docxAsHtml, readCv } from './read-file';
import { Unreadable, type Reason } from './unreadable';

export interface Task {
  bytes: Uint8Array;
  mime: string;
}

/** An error loses its class between processes, so a refusal travels as a value. */
export type Outcome<Value> = { value: Value } | { reason: Reason };

async function attempt<Value>(work: Promise<Value>): Promise<Outcome<Value>> {
  try {
    return { value: await work };
  } catch (error) {
    if (error instanceof Unreadable) return { reason: error.reason };
    if (error instanceof RangeError) return { reason: 'broken' };
    throw error;
  }
}

const bufferOf = ({ bytes }: Task): Buffer => Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);

const read = (task: Task): Promise<Outcome<Reading>> => attempt(readCv(bufferOf(task), task.mime));

const html = (task: Task): Promise<Outcome<string>> => attempt(docxAsHtml(bufferOf(task)).then(cleanHtml));

serveTasks({ read, html });
