import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FieldError, Text} from '../../Components';
import {LIMITS} from '../../domain/limits';

const COUNT_FROM = 0.9 * LIMITS.message;

export function LengthNote({length}: {length: number}): ReactElement | null {
  const {t} = useTranslation();
  if (length > LIMITS.message) {
    return (
      <FieldError
        message={t('common.tooLong', {count: length - LIMITS.message})}
      />
    );
  }
  return length < COUNT_FROM ? null : (
    <Text variant="caption" color="muted">
      {t('messages.count', {length, limit: LIMITS.message})}
    </Text>
  );
}
