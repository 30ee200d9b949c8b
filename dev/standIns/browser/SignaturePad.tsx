import {useRef, useState, type PointerEvent, type ReactElement} from 'react';
import type {
  Drawing,
  SignaturePadProps,
} from '../../../src/context/dependencies';

type Strokes = Drawing['strokes'];

const PEN_WIDTH = 3;
const PIXELS_PER_POINT = 2;

/** Curves from midpoint to midpoint, as a pen would. A tap leaves a dot. */
function outline(strokes: Strokes): string {
  return strokes
    .flatMap(stroke =>
      stroke.map(({x, y}, index) => {
        const next = stroke[index + 1] ?? {x, y};
        const start = index === 0 ? `M${x} ${y}` : '';
        return `${start}Q${x} ${y} ${(x + next.x) / 2} ${(y + next.y) / 2}`;
      }),
    )
    .join('');
}

function toPng(strokes: Strokes, {width, height}: DOMRect): string {
  const canvas = document.createElement('canvas');
  canvas.width = width * PIXELS_PER_POINT;
  canvas.height = height * PIXELS_PER_POINT;
  const pen = canvas.getContext('2d') as CanvasRenderingContext2D;
  Object.assign(pen, {
    fillStyle: 'white',
    lineWidth: PEN_WIDTH,
    lineCap: 'round',
    lineJoin: 'round',
  });
  pen.scale(PIXELS_PER_POINT, PIXELS_PER_POINT);
  pen.fillRect(0, 0, width, height);
  pen.stroke(new Path2D(outline(strokes)));
  return canvas.toDataURL().replace('data:image/png;base64,', '');
}

/** Chromium takes a quick stroke for a fling, even where nothing scrolls, and spends the next tap on stopping it. */
function preventFling(pad: SVGSVGElement | null): void {
  pad?.addEventListener('touchstart', event => event.preventDefault(), {
    passive: false,
  });
}

export function SignaturePad({
  accessibilityLabel,
  onStrokeStart,
  onStrokeEnd,
}: SignaturePadProps): ReactElement {
  const strokes = useRef<Strokes>([]);
  const [ink, setInk] = useState('');

  function extend({
    currentTarget: pad,
    pointerId,
    clientX,
    clientY,
  }: PointerEvent): void {
    if (pad.hasPointerCapture(pointerId)) {
      const {left, top} = pad.getBoundingClientRect();
      strokes.current.at(-1)?.push({x: clientX - left, y: clientY - top});
      setInk(outline(strokes.current));
    }
  }

  function begin(event: PointerEvent): void {
    event.currentTarget.setPointerCapture(event.pointerId);
    strokes.current = [...strokes.current, []];
    onStrokeStart();
    extend(event);
  }

  function end({currentTarget: pad}: PointerEvent): void {
    onStrokeEnd({
      strokes: strokes.current,
      pngBase64: toPng(strokes.current, pad.getBoundingClientRect()),
    });
  }

  return (
    <svg
      ref={preventFling}
      className="stand-in pad"
      role="img"
      aria-label={accessibilityLabel}
      data-testid="signature-pad"
      onPointerDown={begin}
      onPointerMove={extend}
      onLostPointerCapture={end}>
      <path d={ink} strokeWidth={PEN_WIDTH} />
    </svg>
  );
}
