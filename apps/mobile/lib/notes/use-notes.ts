import type { AnyInput, Api, Endpoint } from '@hiring/shared/api';
import { timelineApi } from '@hiring/shared/candidates';
import { useEffect } from 'react';
import { api } from '../api';
import { queryClient } from '../cache';
import { useMe } from '../me';
import { useOnline } from '../online';
import { useSession } from '../session';
import { readNotes, replayNotes, useNoteQueue, type QueuedNote } from './note-queue';

const RETRY_MS = 15_000;

/** The member's notes that the server does not have yet, oldest first. */
export function useUnsentNotes(): QueuedNote[] {
  const { id } = useMe();
  return useNoteQueue(({ notes }) => notes).filter(({ memberId }) => memberId === id);
}

/** The API for as long as this member is the one who is signed in. */
function apiAs(memberId: string): Api {
  const call = (endpoint: Endpoint, input: AnyInput): Promise<unknown> =>
    useSession.getState().identity?.member.id === memberId
      ? api.call(endpoint, input as never)
      : Promise.reject(new Error('Another member is signed in'));
  return { call } as Api;
}

const refreshTimelines = (): Promise<void> =>
  queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey.includes(timelineApi.list.path) });

/** Sends the member's waiting notes whenever there are some and the server can be reached. */
export function useNoteReplay(): void {
  const { id: memberId } = useMe();
  const online = useOnline();
  const nextId = useUnsentNotes().find(({ refusal }) => !refusal)?.id;

  useEffect(() => void readNotes(memberId), [memberId]);
  useEffect(() => {
    if (!online || !nextId) return;
    const replay = (): void => void replayNotes({ memberId, api: apiAs(memberId), onSent: refreshTimelines });
    replay();
    const timer = setInterval(replay, RETRY_MS);
    return () => clearInterval(timer);
  }, [memberId, online, nextId]);
}
