import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Card,
  Column,
  Row,
  Split,
  StatusChip,
  Text,
  type IconName,
} from '../../Components';
import type {Stop, TaskType} from '../../domain/stop';
import {useAppSelector, useLinks, useTimeFormat} from '../../hooks';
import {NavigateButton} from './NavigateButton';
import {ChangeChip, OverdueChip} from './StopChips';

const TASK_ICONS: Record<TaskType, IconName> = {
  delivery: 'cube',
  fitting: 'construct',
  pickup: 'arrow-undo',
};

export function RecipientCard({stop}: {stop: Stop}): ReactElement {
  const {t} = useTranslation();
  const format = useTimeFormat();
  const links = useLinks();
  const today = useAppSelector(state => state.day.today);
  const phone = stop.contactPhone;
  return (
    <Card>
      <Split
        least="unwrapped"
        aside={
          <StatusChip
            icon={TASK_ICONS[stop.taskType]}
            label={t(`common.task.${stop.taskType}`)}
          />
        }>
        <Text role="heading" variant="heading">
          {stop.recipientName}
        </Text>
      </Split>
      <Column gap="xs">
        <Text>{stop.address}</Text>
        <Split
          aside={
            <Row wrap gap="xs">
              <ChangeChip stopId={stop.id} />
              <OverdueChip stop={stop} />
            </Row>
          }>
          <Text variant="detail" color="muted">
            {stop.date !== today && `${format.day(stop.date)} · `}
            {format.window(stop.windowStart, stop.windowEnd)}
          </Text>
          <Text variant="detail" color="muted">
            {phone ?? t('stop.noPhone')}
          </Text>
        </Split>
      </Column>
      <Row wrap>
        <NavigateButton stop={stop} />
        {phone !== null && (
          <Button
            grow
            variant="tonal"
            icon="call"
            label={t('stop.call')}
            onPress={() => links.call(phone)}
          />
        )}
      </Row>
    </Card>
  );
}
