import type {Signal} from '../../lib/signal';
import type {Backend} from './backend';
import type {
  AppInfo,
  Clock,
  Haptics,
  Links,
  Permissions,
  PushService,
  Visibility,
} from './device';
import type {LocationSource} from './location';
import type {MediaStore, MediaStoreContext, PhotoSource} from './media';
import type {Secrets, SqlDriver, TemporaryFiles} from './storage';

/** Everything that touches the device or the network. An entry point hands it in. */
export interface Ports {
  sql: SqlDriver;
  secrets: Secrets;
  files: TemporaryFiles;
  clock: Clock;
  /** Whether the phone has joined a network, which may still lead nowhere. */
  connected: Signal<boolean>;
  visibility: Signal<Visibility>;
  permissions: Permissions;
  location: LocationSource;
  photos: PhotoSource;
  haptics: Haptics;
  links: Links;
  appInfo: AppInfo;
  backend: Backend;
  createMediaStore(context: MediaStoreContext): MediaStore;
  push?: PushService;
}
