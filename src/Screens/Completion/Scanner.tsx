import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Banner, Text} from '../../Components';
import {RADIUS} from '../../constant/tokens';
import {themedStyles, useDependencies} from '../../hooks';
import {DeniedNotice} from './DeniedNotice';

const VIEWFINDER_HEIGHT = 180;

type Access = 'asking' | 'granted' | 'denied' | 'unavailable';

/** Asks for the camera, then shows it until it is unmounted. */
export function Scanner({
  onScan,
}: {
  onScan(barcode: string): void;
}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {ports, views} = useDependencies();
  const [access, setAccess] = useState<Access>('asking');

  useEffect(() => {
    const adopt = (answer: Promise<boolean>): Promise<void> =>
      answer.then(
        granted => setAccess(granted ? 'granted' : 'denied'),
        () => setAccess('unavailable'),
      );
    adopt(ports.permissions.request('camera'));
    // The driver may be back from settings.
    return ports.visibility.subscribe(
      visibility =>
        visibility === 'active' && adopt(ports.permissions.isGranted('camera')),
    );
  }, [ports]);

  if (access === 'denied') {
    return <DeniedNotice text={t('proof.serial.denied')} />;
  }
  if (access === 'unavailable') {
    return <Banner announce text={t('proof.serial.unavailable')} />;
  }
  return (
    <>
      <View style={styles.viewfinder}>
        {access === 'granted' && (
          <views.BarcodeCamera
            accessibilityLabel={t('proof.serial.camera')}
            onScan={onScan}
            onError={() => setAccess('unavailable')}
          />
        )}
      </View>
      <Text variant="detail" color="muted">
        {t('proof.serial.aim')}
      </Text>
    </>
  );
}

const useStyles = themedStyles(colors => ({
  viewfinder: {
    height: VIEWFINDER_HEIGHT,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: colors.navy,
  },
}));
