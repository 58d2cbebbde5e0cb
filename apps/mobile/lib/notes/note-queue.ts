// Every note is saved on the device first and sent from there, so none is lost to a bad connection.
import { isRefusal, UNREACHABLE, type Api } from '@hiring/shared/api';
import { timelineApi } from '@hiring/shared/candidates';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

export interface QueuedNote {
  id: string;
  memberId: string;
  candidateId: string;
  candidateName: string;
  applicationId: string | null;
  body: string;
  /** Milliseconds since 1970, and always later than the note before, so that it also gives the order. */
  writtenAt: number;
  /** Why the server would not take it. It then waits for its author. */
  refusal?: string;
}

/** The notes of the member whose queue was read last, oldest first. */
export const useNoteQueue = create<{ notes: QueuedNote[] }>(() => ({ notes: [] }));

// One row for each note: Android limits a row's size, and two browser tabs cannot overwrite each other.
const prefixOf = (memberId: string): string => `hiring.note.${memberId}.`;
const keyOf = ({ memberId, id }: QueuedNote): string => prefixOf(memberId) + id;

export async function readNotes(memberId: string): Promise<QueuedNote[]> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefixOf(memberId)));
  const notes = (await AsyncStorage.multiGet(keys))
    .flatMap(([, json]) => (json ? [JSON.parse(json) as QueuedNote] : []))
    .sort((a, b) => a.writtenAt - b.writtenAt);
  useNoteQueue.setState({ notes });
  return notes;
}

async function store(note: QueuedNote): Promise<void> {
  await AsyncStorage.setItem(keyOf(note), JSON.stringify(note));
  await readNotes(note.memberId);
}

export async function queueNote(note: Omit<QueuedNote, 'writtenAt' | 'refusal'>): Promise<void> {
  const last = (await readNotes(note.memberId)).at(-1);
  await store({ ...note, writtenAt: Math.max(Date.now(), (last?.writtenAt ?? 0) + 1) });
}

export function requeueNote(note: QueuedNote): Promise<void> {
  return store({ ...note, refusal: undefined });
}

export async function discardNote(note: QueuedNote): Promise<void> {
  await AsyncStorage.removeItem(keyOf(note));
  await readNotes(note.memberId);
}

/** The server's reason, if it has judged the note itself. Trouble with the connection, session or server passes. */
function verdictIn(error: unknown): string | undefined {
  if (!isRefusal(error)) return undefined;
  const passing =
    [UNREACHABLE, 401, 408, 429].includes(error.status) || error.status >= 500 || 'reason' in error.details;
  if (passing) return undefined;
  return error.status === 404
    ? 'The record was merged or deleted, or you no longer have access to it.'
    : error.message;
}

interface Sender {
  memberId: string;
  /** Must call as this member, whoever signs in meanwhile. */
  api: Api;
  /** Runs once the server has a note, and before it leaves the queue. */
  onSent: (note: QueuedNote) => Promise<unknown>;
}

async function sendWaiting({ memberId, api, onSent }: Sender): Promise<void> {
  for (;;) {
    const note = (await readNotes(memberId)).find(({ refusal }) => !refusal);
    if (!note) return;
    const { id, body, applicationId, candidateId } = note;
    try {
      await api.call(timelineApi.addNote, { params: { id: candidateId }, body: { id, body, applicationId } });
    } catch (error) {
      const refusal = verdictIn(error);
      if (!refusal) return;
      await store({ ...note, refusal });
      continue;
    }
    await onSent(note);
    await discardNote(note);
  }
}

let turn: Promise<void> = Promise.resolve();

/** Sends a member's waiting notes in order, and stops at the first that gets no verdict. Calls take turns. */
export function replayNotes(sender: Sender): Promise<void> {
  turn = turn.catch(() => undefined).then(() => sendWaiting(sender));
  return turn;
}
