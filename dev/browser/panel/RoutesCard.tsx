import type {ReactElement} from 'react';
import {LIMITS} from '../../../src/domain/limits';
import {dateInZone} from '../../../src/domain/time';
import {systemClock} from '../../../src/lib/systemClock';
import type {Overview} from '../../office/overview';
import {Card, Tag} from './parts';
import {operate} from './server';
import {StopLine} from './StopLine';

export function RoutesCard({held}: {held: Overview}): ReactElement {
  const driverEmail = held.driver.email;
  const routes = held.routes.filter(
    ({driverId}) => driverId === held.driver.id,
  );

  return (
    <Card title="Routes">
      {routes.map(({id, name, date, status, stops}) => (
        <article key={id} aria-label={name}>
          <div className="row">
            <h3>
              {name}, {date} <Tag value={status} />
            </h3>
            <button
              onClick={() =>
                operate('addStops', {name, date, driverEmail, count: 1})
              }>
              Add a stop
            </button>
          </div>
          <ol>
            {stops.map(stop => (
              <StopLine key={stop.id} stop={stop} held={held} />
            ))}
          </ol>
        </article>
      ))}
      <form
        className="row"
        action={form =>
          operate('addStops', {...Object.fromEntries(form), driverEmail})
        }>
        <input
          name="name"
          aria-label="Route name"
          placeholder="Route name"
          autoComplete="off"
          required
        />
        <input
          name="date"
          aria-label="Date"
          type="date"
          defaultValue={dateInZone(systemClock.now(), systemClock.timeZone())}
          required
        />
        <label>
          <input
            name="count"
            type="number"
            min={1}
            max={LIMITS.stopsPerRoute}
            defaultValue={3}
            required
          />{' '}
          stops
        </label>
        <button>Save route</button>
      </form>
    </Card>
  );
}
