import AsyncStorage from '@react-native-async-storage/async-storage';

export const CACHE_PREFIX = 'hiring.cache';
const INDEX_KEY = `${CACHE_PREFIX}-index`;
/** Typed text that the server lacks. It is outside the index, and so never evicted. */
export const DRAFT_PREFIX = `${CACHE_PREFIX}-draft`;

// Android allows about 2 MB in a row and 6 MB in all, and a character takes up to three bytes.
const MAX_ENTRY_CHARS = 400_000;
const MAX_TOTAL_CHARS = 1_500_000;

type Index = [key: string, chars: number][];

let turn: Promise<unknown> = Promise.resolve();

/** Writes take turns, since each rewrites the index. A full disk costs the cache and nothing else. */
function inTurn(work: () => Promise<void>): Promise<unknown> {
  return (turn = turn.then(work).catch(() => undefined));
}

async function write(key: string, value: string | null): Promise<void> {
  const index = (JSON.parse((await AsyncStorage.getItem(INDEX_KEY)) ?? '[]') as Index).filter(
    ([each]) => each !== key,
  );
  const fits = value !== null && value.length <= MAX_ENTRY_CHARS;
  if (fits) index.unshift([key, value.length]);
  let total = 0;
  const kept = index.filter(([, chars]) => (total += chars) <= MAX_TOTAL_CHARS);
  await AsyncStorage.multiRemove([key, ...index.slice(kept.length).map(([each]) => each)]);
  await AsyncStorage.setItem(INDEX_KEY, JSON.stringify(kept));
  if (fits) await AsyncStorage.setItem(key, value);
}

/** AsyncStorage with a size cap: the entries written longest ago make room. */
export const cacheStorage = {
  getItem: (key: string): Promise<string | null> => AsyncStorage.getItem(key),
  setItem: (key: string, value: string): Promise<unknown> => inTurn(() => write(key, value)),
  removeItem: async (key: string): Promise<void> => void (await inTurn(() => write(key, null))),
  clear: (keepsDrafts = false): Promise<unknown> =>
    inTurn(async () => {
      await AsyncStorage.multiRemove(
        (await AsyncStorage.getAllKeys()).filter(
          (key) => key.startsWith(CACHE_PREFIX) && !(keepsDrafts && key.startsWith(DRAFT_PREFIX)),
        ),
      );
    }),
};
