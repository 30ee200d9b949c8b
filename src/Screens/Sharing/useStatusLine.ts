import {useTranslation} from 'react-i18next';
import {MINUTE, SECOND} from '../../domain/time';
import {useNow, useTimeFormat} from '../../hooks';
import {useSharing} from './useSharing';

const STEP = 10 * SECOND;

/** "Off", "On · last sent 20 s ago" and the like. */
export function useStatusLine(): string {
  const {t} = useTranslation();
  const format = useTimeFormat();
  const now = useNow(STEP);
  const status = useSharing('status');
  const asking = useSharing('asking');
  const lastSentAt = useSharing('lastSentAt');

  if (status !== 'on') {
    return t(`sharing.status.${asking ? 'asking' : status}`);
  }
  if (lastSentAt === null) {
    return t('sharing.status.nothingSent');
  }
  const age = Math.floor((now - lastSentAt) / STEP) * STEP;
  if (age === 0) {
    return t('sharing.status.sentJustNow');
  }
  return age > 0 && age < MINUTE
    ? t('sharing.status.sentSecondsAgo', {seconds: age / SECOND})
    : t('sharing.status.sentAt', {time: format.recent(lastSentAt, now)});
}
