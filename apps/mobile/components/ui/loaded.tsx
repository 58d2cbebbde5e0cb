import { use, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native-paper';
import { isDenied } from '@/lib/cache';
import { goBack } from '@/lib/navigation';
import { space } from '@/lib/theme';
import { messageOf } from '@/lib/toast';
import { Prompt, type PromptProps } from './notice';
import { InsidePage, Page } from './page';

interface Readable<Data> {
  data: Data | undefined;
  error: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

export function Spinner(): ReactElement {
  return <ActivityIndicator aria-label="Loading" style={{ padding: space.xl }} />;
}

/** For what is gone or not this member's to see, where trying again would not help. */
export function Unavailable({ message }: { message: string }): ReactElement {
  return (
    <Prompt
      icon="lock-closed-outline"
      title="This is not available"
      message={message}
      action={{ label: 'Go back', look: 'plain', onPress: goBack }}
    />
  );
}

/** What stands in for data that is not there: it is loading, or it failed. */
export function NotLoaded({ query }: { query: Readable<unknown> }): ReactElement {
  if (!query.error) return <Spinner />;
  if (isDenied(query.error)) return <Unavailable message={messageOf(query.error)} />;
  return (
    <Prompt
      icon="cloud-offline-outline"
      tone="waiting"
      title="This could not be loaded"
      message={messageOf(query.error)}
      action={{ label: 'Retry', look: 'plain', busy: query.isFetching, onPress: () => query.refetch() }}
    />
  );
}

interface LoadedProps<Data> {
  query: Readable<Data>;
  /** The bar's title while there is no data, if the children bring the `Page`. */
  title?: string;
  /** Shown in place of an empty list. */
  empty?: PromptProps;
  children: (data: Data) => ReactNode;
}

/** The one way to show loading, empty and failed. Cached data stays up when only its refresh fails. */
export function Loaded<Data>({ query, title = '', empty, children }: LoadedProps<Data>): ReactNode {
  const insidePage = use(InsidePage);
  const { data, error } = query;
  if (data !== undefined && !isDenied(error)) {
    return empty && Array.isArray(data) && data.length === 0 ? <Prompt {...empty} /> : children(data);
  }
  const state = <NotLoaded query={query} />;
  return insidePage ? state : <Page title={title}>{state}</Page>;
}
