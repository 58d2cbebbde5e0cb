import { createContext, use, useEffect, useRef, useState, type ReactElement, type RefObject } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { onRevealFieldErrors } from '@/lib/field-errors';
import { space } from '@/lib/theme';

const MarkedFields = createContext<Set<View> | null>(null);

/** The ref for a field's frame, by which the scroller around it finds it while it shows an error. */
export function useErrorMark(error: string | undefined): RefObject<View | null> {
  const marked = use(MarkedFields);
  const frame = useRef<View>(null);
  useEffect(() => {
    const view = frame.current;
    if (!error || !view) return;
    marked?.add(view);
    return () => void marked?.delete(view);
  }, [error, marked]);
  return frame;
}

const topWithin = (content: View, field: View): Promise<number> =>
  new Promise((resolve) => field.measureLayout(content, (_, top) => resolve(top)));

/** Scrolls a page or a sheet. After a failed save it goes to the first marked field. */
export function FieldScroller({ contentContainerStyle, children, ...props }: ScrollViewProps): ReactElement {
  const [marked] = useState(() => new Set<View>());
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  useEffect(
    () =>
      onRevealFieldErrors(() => {
        const within = content.current;
        if (!within || marked.size === 0) return;
        void Promise.all([...marked].map((field) => topWithin(within, field))).then((tops) =>
          scroller.current?.scrollTo({ y: Math.max(0, Math.min(...tops) - 3 * space.xl) }),
        );
      }),
    [marked],
  );
  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1 }}
      {...props}
    >
      <View ref={content} style={contentContainerStyle}>
        <MarkedFields value={marked}>{children}</MarkedFields>
      </View>
    </ScrollView>
  );
}
