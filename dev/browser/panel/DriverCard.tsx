import type {ReactElement} from 'react';
import type {Overview} from '../../office/overview';
import {Card, timeOfDay} from './parts';
import {operate} from './server';

interface Props {
  held: Overview;
  email: string;
  onChoose(email: string): void;
}

export function DriverCard({held, email, onChoose}: Props): ReactElement {
  const {driver, drivers, consent, position, pingCount} = held;
  return (
    <Card title="On the server">
      <div className="row">
        <select
          aria-label="Driver"
          value={email}
          onChange={({target}) => onChoose(target.value)}>
          {drivers.map(each => (
            <option key={each.id} value={each.email}>
              {each.displayName}, {each.email}
            </option>
          ))}
        </select>
        <button
          onClick={() =>
            operate(driver.active ? 'disableDriver' : 'enableDriver', {
              email: driver.email,
            })
          }>
          {driver.active ? 'Disable' : 'Enable'}
        </button>
      </div>
      <p className="muted">
        Location sharing: {consent?.enabled ? 'on' : 'off'}. Pings: {pingCount}.
        {position &&
          ` Position: ${position.lat.toFixed(5)}, ${position.lng.toFixed(5)} at ${timeOfDay(position.recordedAt)}.`}
      </p>
    </Card>
  );
}
