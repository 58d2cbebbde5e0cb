import { create } from 'zustand';

interface Reach {
  /** The device has a network. */
  connected: boolean;
  /** The last call got an answer. */
  answering: boolean;
}

export const useReach = create<Reach>(() => ({ connected: true, answering: true }));

export function useOnline(): boolean {
  return useReach(({ connected, answering }) => connected && answering);
}
