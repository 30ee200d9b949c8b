import {defineSecret, defineString} from 'firebase-functions/params';
import {callable} from '../core/callable';
import {translateForDriver} from './translate';

const url = defineString('TRANSLATION_URL', {
  default: '',
  description:
    'The full https address of a chat-completions endpoint. Leave it empty to run without translation.',
});
const model = defineString('TRANSLATION_MODEL', {
  default: '',
  description: 'The model to ask for at that endpoint.',
});
const key = defineSecret('TRANSLATION_API_KEY');

export const translateMessage = callable({secrets: [key]}, (server, request) =>
  translateForDriver(
    server,
    {url: url.value(), model: model.value(), key: key.value()},
    request,
  ),
);
