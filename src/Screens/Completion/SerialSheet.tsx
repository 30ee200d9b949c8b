import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Banner,
  Button,
  Card,
  Divider,
  Sheet,
  Split,
  Text,
  TextField,
} from '../../Components';
import {tidyLine} from '../../domain/tidy';
import {checkSerial, serialFromBarcode} from '../../domain/draft/serial';
import {LIMITS} from '../../domain/limits';
import {useDependencies} from '../../hooks';
import {Scanner} from './Scanner';

export interface SerialProps {
  itemName: string;
  expected: string;
  actual: string | null;
  /** A serial that differs is reported only once the driver has confirmed it. */
  onChange(actual: string | null): void;
}

export function SerialSheet({
  itemName,
  expected,
  actual,
  onChange,
  onClose,
}: SerialProps & {onClose(): void}): ReactElement {
  const {t} = useTranslation();
  const {haptics} = useDependencies().ports;
  const [typed, setTyped] = useState(actual ?? '');
  const [step, setStep] = useState<'scan' | 'type' | 'confirm'>(
    actual === null ? 'scan' : 'type',
  );
  const [error, setError] = useState<string | null>(null);

  function finish(serial: string | null): void {
    onChange(serial);
    onClose();
  }

  function check(entered: string): void {
    const serial = tidyLine(serialFromBarcode(entered, expected));
    const excess = serial.length - LIMITS.serial;
    setTyped(serial);
    setError(null);
    if (serial === '' || excess > 0) {
      // Puts the camera away, which on a small phone hides the field and its error.
      setStep('type');
      setError(
        excess > 0
          ? t('common.tooLong', {count: excess})
          : t('proof.serial.empty'),
      );
    } else if (checkSerial(expected, serial) === 'matched') {
      haptics.play('success');
      finish(serial);
    } else {
      haptics.play('warning');
      setStep('confirm');
    }
  }

  const sheet = {visible: true, title: itemName, onClose};
  if (step === 'confirm') {
    return (
      <Sheet
        {...sheet}
        footer={
          <>
            {/* In this order, a double tap on Save cannot confirm a typing slip. */}
            <Button
              label={t('proof.serial.again')}
              onPress={() => setStep('type')}
            />
            <Button
              variant="tonal"
              label={t('proof.serial.use')}
              onPress={() => finish(typed)}
            />
          </>
        }>
        <Banner announce text={t('proof.serial.differs')} />
        <Card>
          <SerialLine label={t('proof.serial.ordered')} serial={expected} />
          <Divider />
          <SerialLine label={t('proof.serial.found')} serial={typed} />
        </Card>
      </Sheet>
    );
  }
  return (
    <Sheet
      {...sheet}
      footer={
        <>
          <Button label={t('proof.serial.save')} onPress={() => check(typed)} />
          <Button
            variant="plain"
            label={t('proof.serial.skip')}
            onPress={() => finish(null)}
          />
        </>
      }>
      <SerialLine label={t('proof.serial.ordered')} serial={expected} />
      {step === 'scan' ? (
        <Scanner onScan={check} />
      ) : (
        <Button
          variant="tonal"
          icon="barcode"
          label={t('proof.serial.scan')}
          onPress={() => setStep('scan')}
        />
      )}
      <TextField
        label={t('proof.serial.field')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        value={typed}
        error={error}
        onFocus={() => setStep('type')}
        onChangeText={setTyped}
        onSubmitEditing={() => check(typed)}
      />
    </Sheet>
  );
}

function SerialLine({
  label,
  serial,
}: {
  label: string;
  serial: string;
}): ReactElement {
  return (
    <Split least="unwrapped" aside={<Text variant="mono">{serial}</Text>}>
      <Text color="muted">{label}</Text>
    </Split>
  );
}
