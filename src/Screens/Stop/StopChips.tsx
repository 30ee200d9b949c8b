import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusChip} from '../../Components';
import {isOverdue, type Stop, type StopStatus} from '../../domain/stop';
import {SECOND} from '../../domain/time';
import {useAppSelector, useNow} from '../../hooks';
import {selectChange} from '../../redux/selectors';
import {STATUS_LOOKS} from './statusLooks';

export const OVERDUE_CHECK = 15 * SECOND;

export function StopStatusChip({
  status,
  time,
}: {
  status: StopStatus;
  time?: string;
}): ReactElement {
  const {t} = useTranslation();
  const {tone, icon} = STATUS_LOOKS[status];
  const name = t(`stop.status.${status}`);
  return (
    <StatusChip
      tone={tone}
      icon={icon}
      label={time ? `${name} ${time}` : name}
    />
  );
}

export function OverdueChip({stop}: {stop: Stop}): ReactElement | null {
  const {t} = useTranslation();
  return isOverdue(stop, useNow(OVERDUE_CHECK)) ? (
    <StatusChip tone="danger" icon="time" label={t('stop.overdue')} />
  ) : null;
}

/** What dispatch did to a stop, where its status does not say so already. */
export function ChangeChip({stopId}: {stopId: string}): ReactElement | null {
  const {t} = useTranslation();
  const kind = useAppSelector(state => selectChange(state, stopId));
  return kind && kind !== 'cancelled' && kind !== 'removed' ? (
    <StatusChip tone="warning" label={t(`stop.change.${kind}`)} />
  ) : null;
}
