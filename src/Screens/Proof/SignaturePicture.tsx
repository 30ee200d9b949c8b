import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {RADIUS, SIZE} from '../../constant/tokens';
import type {Signature} from '../../domain/draft/types';
import {themedStyles} from '../../hooks';
import {Picture} from './Picture';

export const SIGNATURE_HEIGHT = 104;

export function SignaturePicture({file, record}: Signature): ReactElement {
  const {t} = useTranslation();
  return (
    <Picture
      file={file}
      kind="signature"
      label={t('proof.signature.picture', {name: record.signer.name})}
      style={useStyles().paper}
    />
  );
}

const useStyles = themedStyles(colors => ({
  paper: {
    height: SIGNATURE_HEIGHT,
    overflow: 'hidden',
    borderRadius: RADIUS.control,
    borderWidth: SIZE.line,
    borderColor: colors.divider,
    backgroundColor: colors.paper,
  },
}));
