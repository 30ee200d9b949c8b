import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, Column, Divider, Icon, Row, Split, Text} from '../../Components';
import type {RecordedItem} from '../../domain/completion';
import type {Terms} from '../../domain/draft/signing';
import type {TaskType} from '../../domain/stop';
import {useTimeFormat} from '../../hooks';
import {describeItem} from './describeItem';

function ItemLine({
  item,
  task,
}: {
  item: RecordedItem;
  task: TaskType;
}): ReactElement {
  const {t} = useTranslation();
  const remarks = describeItem(t, item, task);
  return (
    <Column>
      <Split
        aside={<Text variant="heading">{`× ${item.actualQuantity}`}</Text>}>
        <Text variant="large">{item.name}</Text>
      </Split>
      {item.serialCheck && (
        <Text variant="detail" color="muted">
          {t('proof.serial.label')}{' '}
          <Text variant="mono" color="muted">
            {item.actualSerial ?? item.serial}
          </Text>
          {item.serialCheck === 'unchecked' &&
            ` · ${t('proof.serial.notChecked')}`}
        </Text>
      )}
      {item.serialCheck === 'mismatch' && (
        <Text variant="detail" color="muted">
          {t('proof.serial.ordered')}{' '}
          <Text variant="mono" color="muted">
            {item.serial}
          </Text>
        </Text>
      )}
      {remarks ? (
        <Text variant="notice" color="muted">
          {remarks}
        </Text>
      ) : null}
    </Column>
  );
}

export function Statement({terms}: {terms: Terms}): ReactElement {
  return (
    <Text variant="large" accessibilityLanguage={terms.language}>
      {terms.statement}
    </Text>
  );
}

/** What the statement is about. The signer and the finished proof see the same. */
export function SignedOrder({
  terms,
  date,
}: {
  terms: Terms;
  date: string;
}): ReactElement {
  const {t} = useTranslation();
  const format = useTimeFormat();
  const given = terms.instruction.filter(point => point.given);
  return (
    <Card>
      <Column>
        <Split
          least="unwrapped"
          aside={
            <Text variant="detail" color="muted">
              {format.date(date)}
            </Text>
          }>
          <Text variant="strong">{terms.recipientName}</Text>
        </Split>
        <Text variant="detail" color="muted">
          {terms.address}
        </Text>
        <Text variant="detail" color="muted">
          {t('proof.record.order', {
            orderRef: terms.orderRef,
            driverName: terms.driverName,
          })}
        </Text>
      </Column>
      <Divider />
      {terms.items.map(item => (
        <ItemLine key={item.id} item={item} task={terms.taskType} />
      ))}
      {given.length > 0 && <Divider />}
      {given.map(point => (
        <Row key={point.id}>
          <Icon name="checkmark" color="success" />
          <Column grow>
            <Text>{point.text}</Text>
          </Column>
        </Row>
      ))}
    </Card>
  );
}
