import type {ReactElement} from 'react';
import {useSignal} from '../../../src/hooks/useSignal';
import type {Overview} from '../../office/overview';
import type {PhoneControls} from '../../standIns/browser/phone';
import {Card, Choice} from './parts';

interface Props {
  phone: PhoneControls;
  held: Overview | undefined;
  onRestart(): void;
}

export function PhoneCard({
  phone: {device, expireSession},
  held,
  onRestart,
}: Props): ReactElement {
  const {location, push} = device.ports;
  const settings = useSignal(device.settings);
  const mode = useSignal(location.mode);
  const event = useSignal(device.events).at(-1);
  const route = held?.routes.find(({driverId}) => driverId === held.driver.id);
  const [start, ...onward] = route?.stops ?? [];

  function expire(): void {
    expireSession();
    // The app finds out at its next request.
    push.emit({topic: 'routes'});
  }

  return (
    <Card title="Phone">
      <Choice
        label="Network"
        options={
          {Online: 'online', Offline: 'offline', Silent: 'silent'} as const
        }
        value={settings.network}
        onChange={network => device.change({network})}
      />
      {settings.network === 'silent' && (
        <p className="muted">The phone is on Wi-Fi that never answers.</p>
      )}
      <Choice
        label="App"
        options={{Foreground: 'active', Background: 'background'} as const}
        value={settings.visibility}
        onChange={visibility => device.change({visibility})}
      />
      <div className="row">
        <span>GPS</span>
        <button
          disabled={!start}
          onClick={() => start && location.drive([start, ...onward])}>
          Drive the route
        </button>
        <button onClick={location.loseSignal}>Lose the signal</button>
      </div>
      <div className="row">
        <span>Push</span>
        <button onClick={() => push.emit({topic: 'routes'})}>
          Routes changed
        </button>
        <button onClick={() => push.emit({topic: 'messages'})}>
          New message
        </button>
      </div>
      <div className="row">
        <span>Session</span>
        <button onClick={expire}>Expire it</button>
        <button onClick={onRestart}>Restart the app</button>
      </div>
      <p className="muted">
        Location updates: {mode ?? 'off'}.
        {event && ` Last asked of the system: ${event.type} (${event.detail}).`}
      </p>
    </Card>
  );
}
