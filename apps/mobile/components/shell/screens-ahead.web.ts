import { ctx as screens } from 'expo-router/_ctx';
import { useEffect } from 'react';

const LISTS_AND_RECORDS = /^\.\/(\(tabs\)\/(?!calendar)|(requisitions|candidates)\/\[id\](\/index)?\.tsx$)/;

/** The browser fetches a screen's script on its first visit. These come early, so that they open offline too. */
export function useScreensAhead(): void {
  useEffect(() => {
    const wanted = screens.keys().filter((file) => LISTS_AND_RECORDS.test(file));
    void Promise.allSettled(wanted.map((file) => screens<unknown>(file)));
  }, []);
}
