import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../Components';
import type {Stop} from '../../domain/stop';
import {useLinks} from '../../hooks';

export function NavigateButton({
  stop: {address, lat, lng},
}: {
  stop: Stop;
}): ReactElement {
  const {t} = useTranslation();
  const links = useLinks();
  return (
    <Button
      grow
      variant="tonal"
      icon="navigate"
      label={t('stop.navigate')}
      onPress={() => links.navigateTo({address, lat, lng})}
    />
  );
}
