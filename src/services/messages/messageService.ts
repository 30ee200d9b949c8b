import {contentOf} from '../../domain/message';
import {tidyText} from '../../domain/tidy';
import {createSignal} from '../../lib/signal';
import type {DayService} from '../day/types';
import type {Core} from '../workspace/types';
import {followServer} from './incoming';
import {openMailbox} from './mailbox';
import {saveTranslation} from './messageRows';
import {createOutgoing} from './outgoing';
import {createMarkRead} from './readMarkers';
import {followRoster} from './roster';
import {translate} from './translate';
import type {MessageService, MessageState} from './types';
import {viewMessages} from './views';

export async function createMessageService(
  core: Core,
  day: DayService,
): Promise<MessageService> {
  const mailbox = await openMailbox(core.database);
  const outgoing = createOutgoing(core, mailbox);
  const roster = followRoster(core, day);

  const view = (): MessageState =>
    viewMessages(mailbox.get(), roster.get().routes, outgoing.unsent());
  const state = createSignal(view());
  for (const source of [mailbox, roster, ...outgoing.changes]) {
    core.onClose(source.subscribe(() => state.set(view())));
  }

  const incoming = await followServer(core, roster, mailbox, () =>
    outgoing
      .unsent()
      .map(({payload}) => payload.threadId)
      .concat(mailbox.get().shown?.threadId ?? []),
  );

  return {
    state,
    open: mailbox.open,
    send: outgoing.send,
    edit: outgoing.edit,
    markRead: createMarkRead(core, mailbox),
    translate: (text, targetLang) =>
      translate(core, {text: tidyText(text), targetLang}),
    keepTranslation: (messageId, wording) =>
      mailbox.change(tx => saveTranslation(tx, messageId, contentOf(wording))),
    async showEarlier() {
      const {shown} = mailbox.get();
      try {
        if (shown && !shown.moreOnPhone) {
          await incoming.fetchEarlier(shown.threadId);
        }
        await mailbox.extend();
        return true;
      } catch {
        return false;
      }
    },
  };
}
