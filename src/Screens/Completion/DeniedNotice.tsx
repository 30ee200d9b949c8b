import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../Components';
import {useAction, useDependencies} from '../../hooks';

/** Explains a refused permission, and leads to where it can be granted. */
export function DeniedNotice({text}: {text: string}): ReactElement {
  const {t} = useTranslation();
  const {permissions} = useDependencies().ports;
  const open = useAction(permissions.openSettings, text);
  return (
    <Banner
      announce
      text={text}
      action={{label: t('common.openSettings'), onPress: open.run}}
    />
  );
}
