import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton, Row, Text, Touchable} from '../../Components';
import {QuantitySheet, type QuantityProps} from './QuantitySheet';

/** Counts an item down or up. Tapping the number types it, for orders of hundreds. */
export function Stepper({item, value, onChange}: QuantityProps): ReactElement {
  const {t} = useTranslation();
  const [typing, setTyping] = useState(false);
  const {name, quantity} = item;
  return (
    <Row gap="none">
      <IconButton
        variant="soft"
        icon="remove"
        label={t('proof.items.fewer', {name})}
        disabled={value === 0}
        onPress={() => onChange(value - 1)}
      />
      <Touchable
        role="button"
        aria-label={t('proof.items.count', {name, value, quantity})}
        onPress={() => setTyping(true)}>
        <Text variant="strong" align="center">{`${value}/${quantity}`}</Text>
      </Touchable>
      <IconButton
        variant="soft"
        icon="add"
        label={t('proof.items.more', {name})}
        disabled={value === quantity}
        onPress={() => onChange(value + 1)}
      />
      {typing && (
        <QuantitySheet
          item={item}
          value={value}
          onChange={onChange}
          onClose={() => setTyping(false)}
        />
      )}
    </Row>
  );
}
