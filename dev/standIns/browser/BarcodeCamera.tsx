import type {ReactElement} from 'react';
import type {BarcodeCameraProps} from '../../../src/context/dependencies';

/** A viewfinder in which the barcode is typed, or read by a USB scanner. */
export function BarcodeCamera({
  accessibilityLabel,
  onScan,
}: BarcodeCameraProps): ReactElement {
  return (
    <form
      className="stand-in viewfinder"
      aria-label={accessibilityLabel}
      action={form => onScan(String(form.get('barcode')))}>
      <div className="bars" />
      <input
        name="barcode"
        aria-label="Barcode in view"
        placeholder="Type a barcode, then Enter"
        autoComplete="off"
        required
      />
    </form>
  );
}
