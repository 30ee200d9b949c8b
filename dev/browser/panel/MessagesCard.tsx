import {useState, type ReactElement} from 'react';
import {DISPATCH_THREAD} from '../../../src/domain/message';
import type {Overview} from '../../office/overview';
import {Card, Tag} from './parts';
import {operate} from './server';

export function MessagesCard({
  held: {driver, threads, messages},
}: {
  held: Overview;
}): ReactElement {
  const [threadId, setThreadId] = useState(DISPATCH_THREAD);
  const thread = {driverId: driver.id, threadId};

  return (
    <Card title="Messages">
      <div className="row">
        <select
          aria-label="Thread"
          value={threadId}
          onChange={({target}) => setThreadId(target.value)}>
          {threads.map(({id, title, date}) => (
            <option key={id} value={id}>
              {title ? `${title}, ${date}` : 'Dispatch'}
            </option>
          ))}
        </select>
        <button onClick={() => operate('markThreadRead', thread)}>
          Mark read
        </button>
      </div>
      {messages
        .filter(message => message.threadId === threadId)
        .map(({id, senderRole, text, originalText, editedAt}) => (
          <p key={id}>
            <Tag value={senderRole} /> <bdi>{text}</bdi>{' '}
            {originalText && <bdi className="muted">({originalText})</bdi>}{' '}
            {editedAt !== null && <Tag value="edited" />}
          </p>
        ))}
      <form
        className="row"
        action={form =>
          operate('sendMessage', {...thread, text: form.get('text')})
        }>
        <input
          name="text"
          aria-label="Message to the driver"
          placeholder="Message to the driver"
          autoComplete="off"
          required
        />
        <button>Send</button>
      </form>
    </Card>
  );
}
