// In a browser, recycling rows costs script on every frame and scrambles their order for the keyboard.
// So rows stay in the page, and the browser skips those that are out of sight.
import {
  Fragment,
  memo,
  useDeferredValue,
  useEffect,
  useMemo,
  useRef,
  type CSSProperties,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ScrollView } from 'react-native';
import { space } from '@/lib/theme';
import type { ListViewProps } from './list-view';

/** A screenful, drawn at once. The rest is drawn between frames. */
const FIRST_ROWS = 8;
/** The browser watches each group on every frame, and lays out a whole group when it comes near. */
const GROUP_ROWS = 4;

// A skipped group clips its content, so it reaches past the rows to leave room for a focus ring.
const group: CSSProperties = {
  display: 'flex',
  flexDirection: 'column',
  gap: space.gap,
  margin: -space.xs,
  padding: space.xs,
  paddingBottom: space.xs + space.gap,
  contentVisibility: 'auto',
  containIntrinsicHeight: `auto ${GROUP_ROWS * 120}px`,
};
/** More rows load when this comes into view, early enough to be drawn before a fast scroll reaches them. */
const nearEnd: CSSProperties = {
  position: 'absolute',
  bottom: 0,
  width: 1,
  height: '50%',
  maxHeight: '800vh',
};

type RowsProps<Item> = Pick<ListViewProps<Item>, 'rows' | 'renderRow'>;

function Groups<Item extends { id: string }>({ rows, renderRow }: RowsProps<Item>): ReactNode {
  return Array.from({ length: Math.ceil(rows.length / GROUP_ROWS) }, (_, index) => (
    <div key={index} style={group}>
      {rows.slice(index * GROUP_ROWS, (index + 1) * GROUP_ROWS).map((row) => (
        <Fragment key={row.id}>{renderRow(row)}</Fragment>
      ))}
    </div>
  ));
}
const LaterGroups = memo(Groups) as typeof Groups;

export function ListView<Item extends { id: string }>({
  rows,
  renderRow,
  header,
  footer,
  onNearEnd,
}: ListViewProps<Item>): ReactElement {
  const rest = useMemo(() => rows.slice(FIRST_ROWS), [rows]);
  const drawn = useDeferredValue(rest, []);
  const renderLater = useDeferredValue(renderRow);

  const end = useRef<HTMLDivElement>(null);
  useEffect(() => {
    if (!onNearEnd || !end.current || drawn !== rest) return;
    const watcher = new IntersectionObserver((seen) => seen.at(-1)?.isIntersecting && onNearEnd());
    watcher.observe(end.current);
    return () => watcher.disconnect();
  }, [onNearEnd, drawn, rest]);

  return (
    // Rows may hold nothing that takes the focus, and a keyboard must still scroll them.
    <ScrollView tabIndex={0} contentContainerStyle={{ padding: space.md, paddingBottom: 96 }}>
      {header}
      <Groups rows={rows.slice(0, FIRST_ROWS)} renderRow={renderRow} />
      {rest.length > 0 && <LaterGroups rows={drawn} renderRow={renderLater} />}
      {footer}
      <div ref={end} style={nearEnd} />
    </ScrollView>
  );
}
