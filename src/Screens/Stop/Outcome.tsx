import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../Components';
import type {Stop} from '../../domain/stop';

/** Why a stop closed without being completed. */
export function Outcome({stop}: {stop: Stop}): ReactElement | null {
  const {t} = useTranslation();
  switch (stop.status) {
    case 'failed':
      return (
        <Banner
          tone="danger"
          announce={false}
          title={t('stop.fail.because', {
            reason: t(`stop.fail.reasons.${stop.failReason ?? 'other'}`),
          })}
          text={stop.failNote ?? t('stop.fail.final')}
        />
      );
    case 'cancelled':
      return <Banner announce icon="ban" text={t('stop.cancelled')} />;
    default:
      return null;
  }
}
