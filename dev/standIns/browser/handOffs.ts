import type {Device} from '../device';
import type {DeviceEvent} from '../deviceSettings';

const OPENS: Partial<Record<DeviceEvent['type'], string>> = {
  navigate: 'its maps app',
  call: 'its dialer',
  settings: 'its settings',
};

/** Says so, briefly, when a phone would have left the app for another. */
export function showHandOffs(device: Device): void {
  device.events.subscribe(events => {
    const latest = events.at(-1);
    const app = latest && OPENS[latest.type];
    if (app) {
      const notice = document.body.appendChild(
        document.createElement('output'),
      );
      notice.className = 'hand-off';
      notice.textContent = `A phone would open ${app}.`;
      notice.onanimationend = () => notice.remove();
    }
  });
}
