import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {ColorName, Tone} from '../constant/palette';
import {SPACE} from '../constant/tokens';
import {useRoom} from '../hooks';
import {IconDisc} from './Disc';
import {Icon, type IconName} from './Icon';
import {Column, Row, Split} from './Layout';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  titleColor?: ColorName;
  /** Text, which may have nested `Text`. */
  detail?: ReactNode;
  /** A chip, a switch, a value or a button. Give a row with a control no `onPress`. */
  trailing?: ReactNode;
  /** Makes the whole row a button. */
  onPress?(): unknown;
  chevron?: boolean;
}

export function IconRow({
  icon,
  tone,
  title,
  titleColor,
  detail,
  trailing,
  onPress,
  chevron = onPress !== undefined,
}: Props): ReactElement {
  const {narrow} = useRoom();
  const row = (
    <Row gap="md" style={styles.row}>
      {!narrow && <IconDisc icon={icon} tone={tone} />}
      <Column grow>
        <Split least={detail ? undefined : 'unwrapped'} aside={trailing}>
          <Text variant="strong" color={titleColor}>
            {title}
          </Text>
          {detail ? (
            <Text variant="detail" color="muted">
              {detail}
            </Text>
          ) : null}
        </Split>
      </Column>
      {chevron && <Icon name="chevron-forward" />}
    </Row>
  );
  return onPress ? (
    <Touchable role="button" onPress={onPress}>
      {row}
    </Touchable>
  ) : (
    row
  );
}

const styles = StyleSheet.create({row: {paddingVertical: SPACE.md}});
