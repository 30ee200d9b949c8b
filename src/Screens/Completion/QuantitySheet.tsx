import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Sheet, TextField} from '../../Components';
import {readQuantity} from '../../domain/draft/items';
import type {StopItem} from '../../domain/stop';

export interface QuantityProps {
  item: StopItem;
  value: number;
  onChange(value: number): void;
}

export function QuantitySheet({
  item,
  value,
  onChange,
  onClose,
}: QuantityProps & {onClose(): void}): ReactElement {
  const {t} = useTranslation();
  const [typed, setTyped] = useState(String(value));
  const [tried, setTried] = useState(false);
  const quantity = readQuantity(typed, item);

  function save(): void {
    setTried(true);
    if (quantity !== null) {
      onChange(quantity);
      onClose();
    }
  }

  return (
    <Sheet
      visible
      title={item.name}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={save} />}>
      <TextField
        autoFocus
        selectTextOnFocus
        inputMode="numeric"
        label={t('proof.items.quantity')}
        value={typed}
        error={
          tried && quantity === null
            ? t('proof.items.quantityRange', {quantity: item.quantity})
            : null
        }
        onChangeText={setTyped}
        onSubmitEditing={save}
      />
    </Sheet>
  );
}
