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
/** Groups far out of sight are skipped by the block, which keeps a frame cheap in a long list. */
const BLOCK_ROWS = 40;
const ROW_HEIGHT = 120;

// What can be skipped clips its content, so it reaches past the rows to leave room for a focus ring.
const skippable = (rows: number): CSSProperties => ({
  display: 'flex',
  flexDirection: 'column',
  margin: -space.xs,
  padding: space.xs,
  contentVisibility: 'auto',
  containIntrinsicHeight: `auto ${rows * ROW_HEIGHT}px`,
});
const group = { ...skippable(GROUP_ROWS), gap: space.gap, paddingBottom: space.xs + space.gap };
/** More rows load when this comes into view, early enough to be drawn before a fast scroll reaches them. */
const nearEnd: CSSProperties = {
  position: 'absolute',
  bottom: 0,
  width: 1,
  height: '50%',
  maxHeight: '800vh',
};

type RowsProps<Item> = Pick<ListViewProps<Item>, 'rows' | 'renderRow'>;

function inGroups<Item>(rows: Item[], size: number): Item[][] {
  return Array.from({ length: Math.ceil(rows.length / size) }, (_, at) =>
    rows.slice(at * size, (at + 1) * size),
  );
}

function Groups<Item extends { id: string }>({ rows, renderRow }: RowsProps<Item>): ReactNode {
  return inGroups(rows, GROUP_ROWS).map((some, at) => (
    <div key={at} style={group}>
      {some.map((row) => (
        <Fragment key={row.id}>{renderRow(row)}</Fragment>
      ))}
    </div>
  ));
}

function Blocks<Item extends { id: string }>({ rows, renderRow }: RowsProps<Item>): ReactNode {
  return inGroups(rows, BLOCK_ROWS).map((some, at) => (
    <div key={at} style={skippable(some.length)}>
      <Groups rows={some} renderRow={renderRow} />
    </div>
  ));
}
const LaterBlocks = memo(Blocks) as typeof Blocks;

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
      {rest.length > 0 && <LaterBlocks rows={drawn} renderRow={renderLater} />}
      {footer}
      <div ref={end} style={nearEnd} />
    </ScrollView>
  );
}
