import type {ComponentType} from 'react';
import type {Ports} from '../services/ports';

export interface MapPin {
  id: string;
  lat: number;
  lng: number;
  /** The number on the pin. */
  label: string;
  accessibilityLabel: string;
  color: string;
}

/** Fills its parent, and frames every pin in the part that the sheet leaves uncovered. */
export interface RouteMapProps {
  pins: MapPin[];
  driver: {lat: number; lng: number; accessibilityLabel: string} | null;
  bottomInset: number;
  dark: boolean;
  onPinPress(id: string): void;
}

export interface Drawing {
  /** A PNG, black on white in any theme. */
  pngBase64: string;
  /** Each stroke's points, in layout points. */
  strokes: {x: number; y: number}[][];
}

/** Fills its parent. Clear it by giving it a new `key`. */
export interface SignaturePadProps {
  accessibilityLabel: string;
  onStrokeStart(): void;
  /** Everything drawn so far, after each stroke. */
  onStrokeEnd(drawing: Drawing): void;
}

/** Fills its parent. Mounted only once the camera permission is granted. */
export interface BarcodeCameraProps {
  accessibilityLabel: string;
  onScan(value: string): void;
  onError(): void;
}

export interface Views {
  /** `null` where no map can be drawn, as on Android without a Maps key. */
  RouteMap: ComponentType<RouteMapProps> | null;
  SignaturePad: ComponentType<SignaturePadProps>;
  BarcodeCamera: ComponentType<BarcodeCameraProps>;
}

/** What an entry point hands to `App`. */
export interface Dependencies {
  ports: Ports;
  views: Views;
}
