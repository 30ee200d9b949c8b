import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusChip, Touchable} from '../../Components';
import {checkSerial} from '../../domain/draft/serial';
import {SerialSheet, type SerialProps} from './SerialSheet';

const TONES = {
  unchecked: 'info',
  matched: 'success',
  mismatch: 'warning',
} as const;

export function SerialButton(props: SerialProps): ReactElement {
  const {t} = useTranslation();
  const [open, setOpen] = useState(false);
  const check = checkSerial(props.expected, props.actual);
  const label = t(`proof.serial.${check}`);
  return (
    <>
      <Touchable
        role="button"
        aria-label={`${label}: ${props.itemName}`}
        onPress={() => setOpen(true)}>
        <StatusChip roomy icon="barcode" tone={TONES[check]} label={label} />
      </Touchable>
      {open && <SerialSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
