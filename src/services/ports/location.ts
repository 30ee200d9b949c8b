export interface Fix {
  lat: number;
  lng: number;
  accuracyM: number;
  speedMps: number | null;
  recordedAt: number;
}

export interface LocationRequest {
  /** `background` keeps fixes, timers and requests going while the app is off screen. */
  mode: 'foreground' | 'background';
  /** What Android's ongoing notification says. */
  notification: {title: string; text: string};
  onFix(fix: Fix): void;
}

/** Unthinned fixes. It never prompts: the caller holds the permissions first. */
export interface LocationSource {
  /** Replaces any earlier request. */
  start(request: LocationRequest): Promise<void>;
  /** Also ends a task left from an earlier launch, and erases whatever the library stored. */
  stop(): Promise<void>;
  servicesEnabled(): Promise<boolean>;
  /** False when the driver granted approximate location only. */
  isPrecise(): Promise<boolean>;
}
