import {useCallback, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {Banner, Spinner} from '../../Components';
import type {MediaKind, MediaRef} from '../../domain/media';
import {useWorkspace} from '../../hooks';
import {useLoaded} from './useLoaded';

interface Props {
  file: MediaRef;
  kind: MediaKind;
  label: string;
  style: StyleProp<ViewStyle>;
}

/** A signature or a photo, whole. Its bytes are in memory only while it is shown. */
export function Picture({file, kind, label, style}: Props): ReactElement {
  const {t} = useTranslation();
  const {proof} = useWorkspace();
  const {
    value: uri,
    failed,
    retry,
  } = useLoaded(
    useCallback(() => proof.loadImage(file, kind), [proof, file, kind]),
  );
  if (failed) {
    return (
      <Banner
        text={t('proof.sent.pictureUnavailable')}
        action={{label: t('common.retry'), onPress: retry}}
      />
    );
  }
  return (
    <View style={style}>
      {uri ? (
        <Image
          accessible
          aria-label={label}
          source={{uri}}
          resizeMode="contain"
          style={styles.fill}
        />
      ) : (
        <Spinner style={styles.fill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
