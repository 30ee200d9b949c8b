import type {ReactElement} from 'react';
import {useAnnouncement} from '../hooks';
import {Text} from './Text';

/** What is wrong with the control above it. Shows nothing without a message. */
export function FieldError({
  message,
}: {
  message: string | null | undefined;
}): ReactElement | null {
  useAnnouncement(message);
  return message ? (
    <Text role="alert" variant="notice" color="danger">
      {message}
    </Text>
  ) : null;
}
