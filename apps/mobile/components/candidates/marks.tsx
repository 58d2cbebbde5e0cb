import type { StageKind } from '@hiring/shared/candidates';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, Txt } from '@/components/ui';
import { Circle, Svg } from '@/components/ui/shapes';
import { useColors, type Tone } from '@/lib/theme';

const STAGE_TONES: Record<StageKind, Tone> = { active: 'action', hired: 'good', rejected: 'bad' };

export function StageMark({
  stageName,
  stageKind,
}: {
  stageName: string;
  stageKind: StageKind;
}): ReactElement {
  return <Badge label={stageName} tone={STAGE_TONES[stageKind]} />;
}

const STROKE = 4;

export function ScoreRing({ score, size = 46 }: { score: number | null; size?: number }): ReactElement {
  const colors = useColors();
  const middle = size / 2;
  const ring = { cx: middle, cy: middle, r: middle - STROKE / 2, fill: 'none', strokeWidth: STROKE };
  const length = 2 * Math.PI * ring.r;
  const filled = (length * (score ?? 0)) / 100;
  return (
    <View
      accessible
      role="img"
      aria-label={score === null ? 'No score' : `Score ${score} of 100`}
      style={[styles.centre, { width: size, height: size }]}
    >
      <View style={styles.behind}>
        <Svg width={size} height={size}>
          <Circle {...ring} stroke={colors.line} />
          <Circle
            {...ring}
            stroke={colors.accent}
            strokeDasharray={[filled, length - filled]}
            // A circle's line starts at its right, and this turns it to the top.
            strokeDashoffset={length / 4}
          />
        </Svg>
      </View>
      <Txt
        kind={size > 50 ? 'heading' : 'label'}
        color={score === null ? 'quiet' : 'title'}
        maxFontSizeMultiplier={1.2}
      >
        {score ?? '–'}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center' },
  behind: { position: 'absolute' },
});
