import {paths} from '../../../src/domain/paths';
import {TARGET_LANGUAGES} from '../../../src/domain/translation';
import {
  allows,
  but,
  nameOf,
  refuses,
  set,
  update,
  type Case,
  type Fields,
} from '../support/case';
import {COLLEAGUE, DISPATCHER} from '../support/cast';
import {
  EDIT,
  message,
  readMarker,
  SERVER_TIME,
  translatedMessage,
  TRANSLATION,
} from '../support/phoneDocs';
import {EARLIER, NOON, thread} from '../support/serverDocs';

const BAD_EDITS: Record<string, Fields> = {
  'that empties the text': {text: ''},
  'without an editedAt': {editedAt: null},
  "with changedAt at the phone's time": {changedAt: NOON},
  'that changes the senderRole': {senderRole: 'dispatch'},
  'that changes the threadId': {threadId: 'route-1'},
  'that changes the createdAt': {createdAt: EARLIER},
  'that changes the receivedAt': {receivedAt: SERVER_TIME},
  'that translates without the notice': {
    ...TRANSLATION,
    translationDisclosed: false,
  },
};

const sent = but(message, {receivedAt: NOON});

export const messages: Case[] = [
  ...TARGET_LANGUAGES.map(translatedTo =>
    allows(
      `a message translated to ${translatedTo}`,
      set(but(translatedMessage, {translatedTo})),
      [thread],
    ),
  ),
  refuses(
    'a translation that was not disclosed',
    set(but(translatedMessage, {translationDisclosed: false})),
    [thread],
  ),
  refuses(
    'a translation without its original text',
    set(but(translatedMessage, {originalText: null})),
    [thread],
  ),
  refuses("a message in another driver's thread", set(message), [
    {...thread, path: paths.own(COLLEAGUE, 'threads', nameOf(thread.path))},
  ]),
  allows(
    'an edit that adds a translation',
    update(sent, {...EDIT, ...TRANSLATION}),
    [sent],
  ),
  allows(
    'an edit that drops the translation',
    update(sent, {
      ...EDIT,
      originalText: null,
      translatedTo: null,
      translationDisclosed: false,
    }),
    [translatedMessage],
  ),
  ...Object.entries(BAD_EDITS).map(([what, change]) =>
    refuses(`an edit ${what}`, update(sent, {...EDIT, ...change}), [sent]),
  ),
  allows('an edit of an earlier edit', update(sent, EDIT), [
    but(sent, {editedAt: NOON}),
  ]),
  refuses('an edit that is no later than the last', update(sent, EDIT), [
    but(sent, {editedAt: EDIT.editedAt}),
  ]),
  refuses('an edit of a message whose sender is dispatch', update(sent, EDIT), [
    but(sent, {senderId: DISPATCHER, senderRole: 'dispatch'}),
  ]),
  allows('a read marker to be sent again', set(readMarker), [readMarker]),
  refuses(
    'a read marker whose readAt falls',
    set(but(readMarker, {readAt: EARLIER})),
    [readMarker],
  ),
];
