import {account} from './account';
import {common} from './common';
import {day} from './day';
import {messages} from './messages';
import {proof} from './proof';
import {sharing} from './sharing';
import {signIn} from './signIn';
import {stop} from './stop';

export const en = {
  account,
  common,
  day,
  messages,
  proof,
  sharing,
  signIn,
  stop,
};
