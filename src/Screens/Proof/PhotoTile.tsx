import {useCallback, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet} from 'react-native';
import {Icon, Touchable} from '../../Components';
import {useWorkspace} from '../../hooks';
import {PhotoViewer, type PhotoProps} from './PhotoViewer';
import {useLoaded} from './useLoaded';
import {useTileStyles} from './useTileStyles';

/** A thumbnail that opens its photo full size. */
export function PhotoTile(props: PhotoProps): ReactElement {
  const {t} = useTranslation();
  const {proof} = useWorkspace();
  const [open, setOpen] = useState(false);
  const {id} = props.photo;
  const {value: uri} = useLoaded(
    useCallback(() => proof.loadThumbnail(id), [proof, id]),
  );
  return (
    <>
      <Touchable
        role="button"
        aria-label={t('proof.photos.photo', {number: props.number})}
        onPress={() => setOpen(true)}
        style={useTileStyles().tile}>
        {uri ? (
          <Image aria-hidden source={{uri}} style={StyleSheet.absoluteFill} />
        ) : (
          <Icon name="image" size="lg" color="muted" />
        )}
      </Touchable>
      {open && <PhotoViewer {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
