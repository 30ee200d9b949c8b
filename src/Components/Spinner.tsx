import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, type StyleProp, type ViewStyle} from 'react-native';
import {usePalette} from '../hooks';

interface Props {
  /** What a screen reader says, if not "Loading". */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export function Spinner({label, style}: Props): ReactElement {
  const {t} = useTranslation();
  const {colors} = usePalette();
  return (
    // On a phone this component ignores `aria-label`.
    <ActivityIndicator
      accessible
      accessibilityLabel={label ?? t('common.loading')}
      color={colors.border}
      style={style}
    />
  );
}
