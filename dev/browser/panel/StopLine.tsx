import type {ReactElement} from 'react';
import {isClosed, type Stop} from '../../../src/domain/stop';
import type {Overview} from '../../office/overview';
import {Tag} from './parts';
import {operate} from './server';

export function StopLine({
  stop,
  held,
}: {
  stop: Stop;
  held: Overview;
}): ReactElement {
  const stopId = stop.id;
  const otherRoutes = held.routes.filter(
    ({id, date}) => date === stop.date && id !== stop.routeId,
  );
  const notes = held.notes.filter(
    note => note.stopId === stopId && !note.deleted,
  );

  return (
    <li aria-label={stop.recipientName}>
      <div className="row">
        <span>
          {stop.sequence}. {stop.recipientName} <Tag value={stop.status} />
        </span>
        {!isClosed(stop) && otherRoutes.length > 0 && (
          <select
            aria-label="Reassign"
            value=""
            onChange={({target}) =>
              operate('reassignStop', {stopId, routeId: target.value})
            }>
            <option value="" disabled>
              Reassign
            </option>
            {otherRoutes.map(({id, name}) => (
              <option key={id} value={id}>
                {name}
              </option>
            ))}
          </select>
        )}
        <button
          onClick={() =>
            operate(isClosed(stop) ? 'reopenStop' : 'cancelStop', {stopId})
          }>
          {isClosed(stop) ? 'Reopen' : 'Cancel'}
        </button>
      </div>
      {stop.failReason && (
        <p className="muted">
          {stop.failReason} {stop.failNote}
        </p>
      )}
      {notes.map(({id, text}) => (
        <p key={id} className="muted">
          Note: {text}
        </p>
      ))}
    </li>
  );
}
