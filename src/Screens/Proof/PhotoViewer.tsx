import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Button, IconButton, Overlay} from '../../Components';
import {Header} from '../../Components/Header';
import {SPACE} from '../../constant/tokens';
import type {Completion} from '../../domain/completion';
import {themedStyles} from '../../hooks';
import {Picture} from './Picture';

export interface PhotoProps {
  photo: Completion['photos'][number];
  /** Its place in the strip, from 1. */
  number: number;
  onRemove?(): unknown;
}

export function PhotoViewer({
  photo,
  number,
  onRemove,
  onClose,
}: PhotoProps & {onClose(): void}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {top, bottom} = useSafeAreaInsets();
  const title = t('proof.photos.photo', {number});
  return (
    <Overlay visible label={title} onClose={onClose}>
      <View style={[styles.viewer, {paddingTop: top, paddingBottom: bottom}]}>
        <Header
          title={title}
          subtitle={t(`proof.photos.origin.${photo.origin}`)}
          action={
            <IconButton
              icon="close"
              label={t('common.close')}
              onPress={onClose}
            />
          }
        />
        <Picture
          file={photo}
          kind="photo"
          label={title}
          style={styles.viewer}
        />
        {onRemove && (
          <View style={styles.footer}>
            <Button
              variant="danger"
              icon="trash"
              label={t('proof.photos.remove')}
              onPress={onRemove}
            />
          </View>
        )}
      </View>
    </Overlay>
  );
}

const useStyles = themedStyles(colors => ({
  viewer: {flex: 1, backgroundColor: colors.background},
  footer: {padding: SPACE.lg},
}));
