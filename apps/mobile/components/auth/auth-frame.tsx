import Ionicons from '@expo/vector-icons/Ionicons';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Card, Column, InsidePage, Row, Txt } from '@/components/ui';
import { BRAND, radius, space, useColors } from '@/lib/theme';

interface AuthFrameProps {
  title: string;
  lead?: string;
  /** Under the card. */
  below?: ReactNode;
  children: ReactNode;
}

/** The gradient and card of every screen that comes before a session. */
export function AuthFrame({ title, lead, below, children }: AuthFrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: useColors().page }}>
      <StatusBar style="light" />
      <ScrollView
        role="main"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: insets.bottom + space.lg }}
      >
        <LinearGradient
          colors={BRAND.gradient}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={{ paddingTop: insets.top + 48, paddingBottom: 72 }}
        >
          <Column style={[styles.narrow, styles.pitch]}>
            <Row>
              <Ionicons name="people-circle" size={38} color={BRAND.text} aria-hidden />
              <Txt kind="heading" style={styles.name}>
                Hiring
              </Txt>
            </Row>
            <Txt kind="figure" style={styles.white}>
              {'From request\nto signed offer.'}
            </Txt>
            <Txt style={styles.white}>Your whole pipeline, in your pocket.</Txt>
          </Column>
        </LinearGradient>
        <InsidePage value>
          <Column style={[styles.narrow, styles.raised]}>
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
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  narrow: { width: '100%', maxWidth: 460, alignSelf: 'center' },
  pitch: { paddingHorizontal: space.lg },
  white: { color: BRAND.text },
  name: { color: BRAND.text, fontSize: 21, lineHeight: 28 },
  raised: { marginTop: -40, paddingHorizontal: space.md },
  card: { padding: space.lg, borderRadius: radius.sheet },
});
