import type {Ports} from '../ports';
import type {Visibility} from '../ports/device';
import type {LocationRequest} from '../ports/location';

/** What the phone's settings allow. */
export interface Access {
  services: boolean;
  foreground: boolean;
  background: boolean;
  precise: boolean;
}

export async function readAccess({
  permissions,
  location,
}: Ports): Promise<Access> {
  const [services, foreground, background] = await Promise.all([
    location.servicesEnabled(),
    permissions.isGranted('location'),
    permissions.isGranted('backgroundLocation'),
  ]);
  return {
    services,
    foreground,
    background: foreground && background,
    precise: foreground && (await location.isPrecise()),
  };
}

/** Both systems refuse to ask for background location before foreground is granted. */
export async function requestAccess({permissions}: Ports): Promise<boolean> {
  return (
    (await permissions.request('location')) &&
    permissions.request('backgroundLocation')
  );
}

/** iOS reports every app as refused while location services are off, which says nothing about this one. */
export function isRevoked(access: Access): boolean {
  return access.services && !access.foreground;
}

export function modeFor(
  access: Access,
  visibility: Visibility,
): LocationRequest['mode'] | null {
  if (access.background) {
    return 'background';
  }
  return access.foreground && visibility !== 'background' ? 'foreground' : null;
}
