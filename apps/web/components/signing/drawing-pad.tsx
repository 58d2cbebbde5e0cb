import { DRAWING, type Drawing } from '@hiring/shared/offers';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import SignaturePad, { type PointGroup } from 'signature_pad';
import { Button } from '../ui/controls';

const INK = '#1a2744';

interface DrawingPadProps {
  error?: string;
  onChange: (drawing: Drawing | undefined) => void;
}

/** Strokes on the shared grid. A finger may leave the box, so points are held to its edges. */
function onGrid(strokes: PointGroup[], width: number): Drawing {
  const place = (value: number, max: number): number =>
    Math.min(max, Math.max(0, Math.round((value * DRAWING.width * 10) / width) / 10));
  return strokes
    .filter(({ points }) => points.length > 0)
    .map(({ points }) => points.map(({ x, y }) => [place(x, DRAWING.width), place(y, DRAWING.height)]));
}

function Pad({ onChange }: Pick<DrawingPadProps, 'onChange'>): ReactElement {
  const surface = useRef<HTMLCanvasElement>(null);
  const report = useEffectEvent(onChange);
  useEffect(() => {
    const canvas = surface.current;
    if (!canvas) return;
    const pad = new SignaturePad(canvas, { penColor: INK });
    let width = canvas.clientWidth;
    // Turning the phone resizes the box, and what was drawn grows with it.
    const sizes = new ResizeObserver(() => {
      const scale = canvas.clientWidth / width;
      const strokes = pad.toData().map((stroke) => ({
        ...stroke,
        points: stroke.points.map((point) => ({ ...point, x: point.x * scale, y: point.y * scale })),
      }));
      width = canvas.clientWidth;
      canvas.width = width * devicePixelRatio;
      canvas.height = canvas.clientHeight * devicePixelRatio;
      canvas.getContext('2d')?.scale(devicePixelRatio, devicePixelRatio);
      pad.fromData(strokes);
    });
    sizes.observe(canvas);
    pad.addEventListener('endStroke', () => report(onGrid(pad.toData(), width)));
    return () => {
      sizes.disconnect();
      pad.off();
    };
  }, []);

  return (
    <canvas
      ref={surface}
      role="img"
      aria-label="Box for drawing your signature"
      className="rounded-field border-line aspect-[3/1] w-full touch-none border bg-white"
    />
  );
}

export function DrawingPad({ error, onChange }: DrawingPadProps): ReactElement {
  const [sheet, setSheet] = useState(0);

  function newSheet(): void {
    setSheet(sheet + 1);
    onChange(undefined);
  }

  return (
    <div className="flex flex-col gap-2">
      {sheet > 0 && <Pad key={sheet} onChange={onChange} />}
      {error && <p className="text-bad text-sm">{error}</p>}
      <Button look="plain" onClick={newSheet}>
        {sheet > 0 ? 'Clear the drawing' : 'Draw a signature (optional)'}
      </Button>
    </div>
  );
}
