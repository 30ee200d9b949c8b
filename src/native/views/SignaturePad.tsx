import {useRef, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import SignatureCanvas, {
  type SignatureViewRef,
} from 'react-native-signature-canvas';
import type {Drawing, SignaturePadProps} from '../../context/dependencies';

/**
 * One white pixel, which the pad stretches over itself. It wipes
 * `backgroundColor` when it sizes its canvas, and the PNG would be transparent.
 */
const PAPER =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABAQAAAAA3bvkkAAAACklEQVQI12NoAAAAggCB3UNq9AAAAABJRU5ErkJggg==';

const CANVAS_ONLY = `
  .m-signature-pad, .m-signature-pad--body {border: 0; box-shadow: none}
  .m-signature-pad--footer {display: none}
`;

export function SignaturePad({
  accessibilityLabel,
  onStrokeStart,
  onStrokeEnd,
}: SignaturePadProps): ReactElement {
  const pad = useRef<SignatureViewRef>(null);
  const strokes = useRef<Drawing['strokes']>([]);

  /** The pad answers in the order asked. */
  function askForDrawing(): void {
    pad.current?.getData();
    pad.current?.readSignature();
  }

  function keepStrokes(json: string): void {
    const groups: {points: Drawing['strokes'][number]}[] = JSON.parse(json);
    strokes.current = groups.map(({points}) =>
      points.map(({x, y}) => ({x, y})),
    );
  }

  function report(dataUrl: string): void {
    onStrokeEnd({
      pngBase64: dataUrl.slice(dataUrl.indexOf(',') + 1),
      strokes: strokes.current,
    });
  }

  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      style={StyleSheet.absoluteFill}>
      <SignatureCanvas
        ref={pad}
        dataURL={PAPER}
        backgroundColor="white"
        penColor="black"
        minWidth={1}
        maxWidth={3}
        webStyle={CANVAS_ONLY}
        nestedScrollEnabled
        onBegin={onStrokeStart}
        onEnd={askForDrawing}
        onGetData={keepStrokes}
        onOK={report}
      />
    </View>
  );
}
