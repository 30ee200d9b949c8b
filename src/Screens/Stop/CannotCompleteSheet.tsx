import {useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';
import {
  Button,
  FieldError,
  OptionList,
  Sheet,
  Text,
  TextField,
} from '../../Components';
import {failReason, type FailReason} from '../../domain/stop';
import {tidyText} from '../../domain/tidy';
import {useTypedText, useWorkspace} from '../../hooks';
import {tooLong} from './tooLong';
import {useStatusChange} from './useStatusChange';

interface Props {
  stopId: string;
  onClose(): void;
}

export function CannotCompleteSheet({stopId, onClose}: Props): ReactElement {
  const {t} = useTranslation();
  const {day} = useWorkspace();
  const [reason, setReason] = useState<FailReason | null>(null);
  const [typed, setTyped] = useTypedText(`failure:${stopId}`);
  const [tried, setTried] = useState(false);
  const note = typed ?? '';
  const field = useRef<TextInput>(null);

  function problem(): string | null {
    if (reason === null) {
      return t('stop.fail.chooseReason');
    }
    return reason === 'other' && !tidyText(note)
      ? t('stop.fail.explain')
      : tooLong(t, note);
  }

  function choose(chosen: FailReason): void {
    setReason(chosen);
    setTried(false);
    if (chosen === 'other') {
      field.current?.focus();
    }
  }

  const fail = useStatusChange(async (chosen: FailReason) => {
    await day.fail(stopId, chosen, note.trim());
    setTyped('');
    onClose();
  }, t('stop.status.failed'));

  function confirm(): void {
    setTried(true);
    if (reason && !problem()) {
      fail.run(reason);
    } else if (reason) {
      field.current?.focus();
    }
  }

  return (
    <Sheet
      visible
      title={t('stop.fail.title')}
      onClose={onClose}
      footer={
        <>
          <FieldError message={tried ? problem() : null} />
          <Button label={t('stop.fail.confirm')} onPress={confirm} />
        </>
      }>
      <Text color="muted">{t('stop.fail.final')}</Text>
      <OptionList
        label={t('stop.fail.reason')}
        options={failReason.options.map(value => ({
          value,
          label: t(`stop.fail.reasons.${value}`),
        }))}
        selected={reason}
        onSelect={choose}
      />
      <TextField
        ref={field}
        multiline
        label={t(
          reason === 'other'
            ? 'stop.fail.details'
            : 'stop.fail.optionalDetails',
        )}
        value={note}
        onChangeText={setTyped}
      />
    </Sheet>
  );
}
