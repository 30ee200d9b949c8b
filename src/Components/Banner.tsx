import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {TONES, type Tone} from '../constant/palette';
import {RADIUS, SPACE} from '../constant/tokens';
import {useAnnouncement, usePalette, useRoom} from '../hooks';
import {Icon, type IconName} from './Icon';
import {Column, Row, Split} from './Layout';
import {Text} from './Text';
import {Touchable} from './Touchable';

export const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle',
  info: 'information-circle',
  success: 'checkmark-circle',
  warning: 'information-circle',
  danger: 'alert-circle',
};

interface Props {
  text: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  /** Read out when it appears. A danger always is. */
  announce?: boolean;
  action?: {label: string; onPress(): unknown};
  children?: ReactNode;
}

export function Banner({
  text,
  title,
  tone = 'warning',
  icon = TONE_ICONS[tone],
  announce = tone === 'danger',
  action,
  children,
}: Props): ReactElement {
  const {colors} = usePalette();
  const {narrow} = useRoom();
  const {ink, fill} = TONES[tone];
  useAnnouncement(announce ? text : null);
  const button = action && (
    <Touchable role="button" onPress={action.onPress}>
      <Text variant="strong" color={ink} align="center" style={styles.action}>
        {action.label}
      </Text>
    </Touchable>
  );
  return (
    <Row style={[styles.banner, {backgroundColor: colors[fill]}]}>
      {!narrow && <Icon name={icon} color={ink} />}
      <Column grow>
        <Split end least={148} aside={button}>
          {title ? (
            <Text variant="strong" color={ink}>
              {title}
            </Text>
          ) : null}
          <Text
            role={announce ? 'alert' : undefined}
            variant="notice"
            color={ink}>
            {text}
          </Text>
        </Split>
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
  },
  action: {textDecorationLine: 'underline'},
});
