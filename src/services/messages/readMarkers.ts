import {readMarkerSchema} from '../../domain/message';
import {paths} from '../../domain/paths';
import type {Core} from '../workspace/types';
import type {Mailbox} from './mailbox';
import {UNSTAMPED} from './messageRows';
import {raiseReadMarker} from './threadRows';
import type {MessageService} from './types';

interface Marker {
  threadId: string;
  readAt: number;
}

export function createMarkRead(
  {identity, documents, queue}: Core,
  mailbox: Mailbox,
): MessageService['markRead'] {
  const pathOf = ({threadId}: Marker): string =>
    paths.own(identity.driverId, 'readMarkers', threadId);

  const markers = queue.define<Marker>({
    type: 'read_marker',
    lane: ({payload}) => `marker:${payload.threadId}`,
    writes: ({payload}) => [
      {
        path: pathOf(payload),
        mode: 'set',
        fields: {...identity, readAt: payload.readAt},
        stamp: [],
      },
    ],
    // The driver may have read further on another phone.
    async diagnose({payload}) {
      const held = await documents.read(pathOf(payload));
      return held && readMarkerSchema.parse(held).readAt >= payload.readAt
        ? 'superseded'
        : 'unexplained';
    },
  });

  return async () => {
    const {shown} = mailbox.get();
    const newest = shown?.messages.find(
      ({receivedAt}) => receivedAt !== UNSTAMPED,
    );
    if (!newest || !mailbox.thread(newest.threadId)?.unread) {
      return;
    }
    const {threadId, receivedAt: readAt} = newest;
    await mailbox.change(async tx => {
      const earlier = markers.waiting
        .get()
        .filter(({payload}) => payload.threadId === threadId);
      await markers.withdraw(
        tx,
        earlier.map(({id}) => id),
      );
      await markers.add(tx, {threadId, readAt});
      await raiseReadMarker(tx, threadId, readAt);
    });
  };
}
