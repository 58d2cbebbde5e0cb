import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Divider } from 'react-native-paper';
import { radius, space, themedStyles } from '@/lib/theme';
import { Column, Row, Tap } from './layout';
import { Txt } from './txt';

export { Divider };

const useStyles = themedStyles((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.line,
    borderWidth: 1,
    borderRadius: radius.card,
    padding: space.md,
    gap: space.gap,
  },
  accent: { borderTopColor: colors.accent, borderTopWidth: 3 },
}));

interface CardProps {
  title?: string;
  /** Stands to the right of the title. */
  aside?: ReactNode;
  /** The thin line along the top. */
  accent?: boolean;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Card({ title, aside, accent, onPress, style, children }: CardProps): ReactElement {
  const styles = useStyles();
  const Frame = onPress ? Tap : View;
  return (
    <Frame onPress={onPress} style={[styles.card, accent && styles.accent, style]}>
      {title !== undefined && (
        <Row>
          <Txt kind="heading" role={onPress ? undefined : 'heading'} grow>
            {title}
          </Txt>
          {aside}
        </Row>
      )}
      {children}
    </Frame>
  );
}

/** A card of `ListRow`s or `Toggle`s, with a line between them. */
export function RowsCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card style={{ paddingVertical: space.xs, gap: 0 }}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={(row as ReactElement).key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

/** Labelled values in two columns. Those without a value are left out. */
export function Facts({
  facts,
}: {
  facts: [label: string, value: string | null | undefined | false][];
}): ReactElement {
  return (
    <Row wrap top gap="gap">
      {facts.map(
        ([label, value]) =>
          Boolean(value) && (
            <Column key={label} gap={0} style={{ flexBasis: '46%', flexGrow: 1 }}>
              <Txt kind="quiet">{label}</Txt>
              <Txt kind="strong" selectable>
                {value}
              </Txt>
            </Column>
          ),
      )}
    </Row>
  );
}
