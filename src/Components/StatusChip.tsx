import type {ReactElement} from 'react';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {TONES, type Tone} from '../constant/palette';
import {RADIUS, SPACE} from '../constant/tokens';
import {usePalette} from '../hooks';
import {Icon, type IconName} from './Icon';
import {Row} from './Layout';
import {Text} from './Text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** Taller, for a chip that can be tapped. */
  roomy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function StatusChip({
  label,
  tone = 'neutral',
  icon,
  roomy,
  style,
}: Props): ReactElement {
  const {colors} = usePalette();
  const {ink, fill} = TONES[tone];
  return (
    <Row
      gap="xs"
      style={[
        styles.chip,
        roomy && styles.roomy,
        {backgroundColor: colors[fill]},
        style,
      ]}>
      {icon && <Icon name={icon} size="sm" color={ink} />}
      <Text
        variant={roomy ? 'notice' : 'label'}
        color={ink}
        style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.chip,
  },
  roomy: {paddingVertical: SPACE.sm},
  label: {flexShrink: 1},
});
