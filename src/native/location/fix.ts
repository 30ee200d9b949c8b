import type {Fix} from '../../services/ports/location';

/** How often Android reports: a van at 90 km/h covers 50 m in this time. */
export const FIX_INTERVAL_MS = 2_000;

/** What both location libraries report. */
interface Position {
  coords: {
    latitude: number;
    longitude: number;
    accuracy: number;
    /** Negative when unknown. */
    speed?: number | null;
  };
  timestamp: number | string;
}

export function toFix({coords, timestamp}: Position): Fix {
  const speed = coords.speed ?? -1;
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    speedMps: speed < 0 ? null : speed,
    recordedAt: new Date(timestamp).getTime(),
  };
}
