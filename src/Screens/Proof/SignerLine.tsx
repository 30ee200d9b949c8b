import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from '../../Components';
import type {SignedRecord} from '../../domain/completion';

/** Who signs and, for anyone but the patient, why. */
export function SignerLine({
  name,
  role,
  relationship,
  reason,
}: SignedRecord['signer']): ReactElement {
  const {t} = useTranslation();
  const standing =
    relationship ?? t(`proof.signer.roles.${role}`).toLowerCase();
  return (
    <>
      <Text variant="notice">{`${name}, ${standing}`}</Text>
      {reason !== null && (
        <Text variant="detail" color="muted">
          {t('proof.record.forPatient', {reason})}
        </Text>
      )}
    </>
  );
}
