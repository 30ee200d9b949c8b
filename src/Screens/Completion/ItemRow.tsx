import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Checkbox, Row, Split, Text} from '../../Components';
import {SPACE} from '../../constant/tokens';
import {describeItem} from '../Proof/describeItem';
import {SerialButton} from './SerialButton';
import {Stepper} from './Stepper';
import {useItem, type ItemProps} from './useItem';

export function ItemRow({draft, item}: ItemProps): ReactElement {
  const {t} = useTranslation();
  const {answer, recorded, change} = useItem({draft, item});
  const remarks =
    answer.quantity !== null &&
    describeItem(t, recorded, draft.visit.stop.taskType);
  const serial = answer.serial ?? item.serial;
  const detail = serial ? (
    <>
      <Text variant="mono" color="muted">
        {serial}
      </Text>
      {remarks ? `\n${remarks}` : null}
    </>
  ) : (
    remarks
  );
  const counted = item.quantity > 1;
  const controls = (counted || item.serial !== null) && (
    <Row wrap style={styles.controls}>
      {counted &&
        (answer.quantity === null ? (
          <Text variant="strong">{`× ${item.quantity}`}</Text>
        ) : (
          <Stepper
            item={item}
            value={answer.quantity}
            onChange={quantity => change({quantity})}
          />
        ))}
      {item.serial !== null && answer.quantity !== 0 && (
        <SerialButton
          itemName={item.name}
          expected={item.serial}
          actual={answer.serial}
          onChange={actual => change({serial: actual})}
        />
      )}
    </Row>
  );
  return (
    <Split end least={counted ? 'unwrapped' : 176} aside={controls}>
      <Checkbox
        label={item.name}
        detail={detail}
        checked={recorded.actualQuantity > 0}
        onChange={checked => change({quantity: checked ? item.quantity : null})}
      />
    </Split>
  );
}

const styles = StyleSheet.create({
  controls: {justifyContent: 'flex-end', paddingVertical: SPACE.xs},
});
