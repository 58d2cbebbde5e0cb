import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AboveKeyboard, Card, Column, FieldScroller, Icon, InsidePage, Row, Txt } from '@/components/ui';
import { BRAND, radius, space, useColors, useIsWide } from '@/lib/theme';

/** Above the card on a phone, and beside it on a wide screen. */
function Banner({ hasPitch }: { hasPitch: boolean }): ReactElement {
  const isWide = useIsWide();
  const { top } = useSafeAreaInsets();
  const above = { paddingTop: top + (hasPitch ? 48 : space.lg), paddingBottom: hasPitch ? 72 : 60 };
  return (
    <LinearGradient
      colors={BRAND.gradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={isWide ? styles.beside : above}
    >
      <Column style={[styles.narrow, styles.pitch]}>
        <Row>
          <Icon name="people-circle" size={38} color="onBrand" />
          <Txt kind="heading" color="onBrand" style={styles.name}>
            Hiring
          </Txt>
        </Row>
        {hasPitch && (
          <>
            <Txt kind="figure" color="onBrand" style={isWide && styles.large}>
              {'From request\nto signed offer.'}
            </Txt>
            <Txt color="onBrand">Your whole pipeline, in your pocket.</Txt>
          </>
        )}
      </Column>
    </LinearGradient>
  );
}

interface AuthFrameProps {
  title: string;
  lead?: string;
  /** A long form leaves the pitch out on a phone. */
  isLong?: boolean;
  /** Under the card. */
  below?: ReactNode;
  children: ReactNode;
}

/** The gradient and card of every screen that comes before a session. */
export function AuthFrame({ title, lead, isLong, below, children }: AuthFrameProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const isWide = useIsWide();
  return (
    <AboveKeyboard style={[styles.screen, { backgroundColor: useColors().page }]}>
      <StatusBar style="light" />
      {isWide && <Banner hasPitch />}
      <FieldScroller
        role="main"
        style={styles.half}
        contentContainerStyle={isWide ? styles.centred : { paddingBottom: bottom + space.lg }}
      >
        {!isWide && <Banner hasPitch={!isLong} />}
        <InsidePage value>
          <Column style={[styles.narrow, styles.form, !isWide && styles.raised]}>
            <Card style={styles.card}>
              <Column gap="xs">
                <Txt kind="title">{title}</Txt>
                {lead && <Txt kind="quiet">{lead}</Txt>}
              </Column>
              {children}
            </Card>
            {below}
          </Column>
        </InsidePage>
      </FieldScroller>
    </AboveKeyboard>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, flexDirection: 'row' },
  half: { flex: 1 },
  beside: { flex: 1, justifyContent: 'center' },
  centred: { flexGrow: 1, justifyContent: 'center', paddingVertical: space.xl },
  narrow: { width: '100%', maxWidth: 460, alignSelf: 'center' },
  pitch: { paddingHorizontal: space.lg },
  name: { fontSize: 21, lineHeight: 28 },
  large: { fontSize: 44, lineHeight: 52 },
  form: { paddingHorizontal: space.md },
  raised: { marginTop: -40 },
  card: { padding: space.lg, borderRadius: radius.sheet },
});
