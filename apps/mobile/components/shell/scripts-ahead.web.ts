import { router, usePathname, useSegments } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useOnline } from '@/lib/online';
import { fetchOnDemandParts } from './on-demand';

/** Lets the first screen have the network and the processor to itself. */
const PAUSE_MS = 1000;

async function whenIdle(): Promise<void> {
  await new Promise((resolve) => setTimeout(resolve, PAUSE_MS));
  // Safari has no idle callback, and without a timeout other browsers may never make the call.
  if ('requestIdleCallback' in window)
    await new Promise((resolve) => requestIdleCallback(resolve, { timeout: PAUSE_MS }));
}

/** The server now serves another version of the app, so this page's other scripts are gone for good. */
async function wasReplaced(): Promise<boolean> {
  const reply = await fetch(location.pathname, { cache: 'no-store' });
  const entryIn = (page: Document): unknown =>
    page.querySelector('script[src*="/entry-"]')?.getAttribute('src');
  const served = entryIn(new DOMParser().parseFromString(await reply.text(), 'text/html'));
  return Boolean(served) && served !== entryIn(document);
}

/** Loads the page again once that loses nothing: nothing was typed since the member last came to a tab. */
function useReloadWhenSafe(wanted: boolean): void {
  const pathname = usePathname();
  const onTab = useSegments()[0] === '(tabs)';
  const typed = useRef(false);
  useEffect(() => {
    const note = (): void => void (typed.current = true);
    document.addEventListener('input', note, true);
    return () => document.removeEventListener('input', note, true);
  }, []);
  useEffect(() => {
    if (onTab && !router.canDismiss()) typed.current = false;
  }, [onTab, pathname]);
  useEffect(() => {
    if (!wanted) return;
    // The address bar follows a move a moment later, and the reload must end on the new screen.
    const timer = setTimeout(() => typed.current || location.reload(), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [wanted, pathname]);
}

/** Fetches the on-demand scripts soon after sign-in, so that they are there offline and after a server upgrade. */
export function useScriptsAhead(): void {
  const online = useOnline();
  const [outdated, setOutdated] = useState(false);
  useEffect(() => {
    if (online) fetchOnDemandParts(whenIdle).catch(() => wasReplaced().then(setOutdated, () => undefined));
  }, [online]);
  useReloadWhenSafe(outdated && online);
}
