import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Camera} from 'react-native-vision-camera';
import type {BarcodeCameraProps} from '../../context/dependencies';
import {useScanner} from './useScanner';

export function BarcodeCamera(props: BarcodeCameraProps): ReactElement {
  const scanner = useScanner(props);
  return (
    <View
      accessible
      role="img"
      aria-label={props.accessibilityLabel}
      style={StyleSheet.absoluteFill}>
      <Camera
        isActive
        device="back"
        orientationSource="interface"
        outputs={[scanner]}
        onError={props.onError}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
