import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Card, Column, Row, Split, Text} from '../../Components';
import type {Stop} from '../../domain/stop';
import {useTimeFormat} from '../../hooks';
import {NavigateButton} from '../Stop/NavigateButton';
import {OverdueChip, StopStatusChip} from '../Stop/StopChips';
import {useStopPlace} from '../Stop/useStopPlace';

export function StopInHandCard({stop}: {stop: Stop}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const format = useTimeFormat();
  const {place} = useStopPlace(stop);
  const begun = stop.status !== 'pending';
  return (
    <Card>
      <Split
        aside={
          <Row wrap gap="xs">
            {begun && <StopStatusChip status={stop.status} />}
            <OverdueChip stop={stop} />
          </Row>
        }>
        <Text role="heading" variant="detail" color="muted">
          {t(begun ? 'day.currentStop' : 'day.nextStop', {place})}
        </Text>
      </Split>
      <Column>
        <Text variant="heading">{stop.recipientName}</Text>
        <Text variant="detail" color="muted">
          {stop.address}
        </Text>
        <Text variant="detail" color="muted">
          {format.window(stop.windowStart, stop.windowEnd)} ·{' '}
          {t(`common.task.${stop.taskType}`)}
        </Text>
      </Column>
      <Row wrap>
        <NavigateButton stop={stop} />
        <Button
          grow
          variant="tonal"
          label={t('day.openStop')}
          onPress={() => navigation.navigate('Stop', {stopId: stop.id})}
        />
      </Row>
    </Card>
  );
}
