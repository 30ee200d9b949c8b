import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {SPACE} from '../constant/tokens';
import {useDependencies} from '../hooks';
import {Icon} from './Icon';
import {Column, Row} from './Layout';
import {Text} from './Text';
import {Touchable} from './Touchable';

const MARKS = {
  checkbox: {on: 'checkbox', off: 'square-outline'},
  radio: {on: 'radio-button-on', off: 'radio-button-off'},
} as const;

interface Props {
  label: string;
  /** Text under the label, which may have nested `Text`. */
  detail?: ReactNode;
  checked: boolean;
  onChange(checked: boolean): unknown;
  role?: keyof typeof MARKS;
}

/** The whole row is the target. */
export function Checkbox({
  label,
  detail,
  checked,
  onChange,
  role = 'checkbox',
}: Props): ReactElement {
  const {haptics} = useDependencies().ports;
  const toggle = (): void => {
    haptics.play('selection');
    onChange(!checked);
  };
  return (
    <Touchable
      role={role}
      aria-checked={checked}
      onPress={toggle}
      style={styles.row}>
      <Row gap="md">
        <Icon
          name={MARKS[role][checked ? 'on' : 'off']}
          size="lg"
          color={checked ? 'link' : 'border'}
        />
        <Column grow>
          <Text variant="strong">{label}</Text>
          {detail ? (
            <Text variant="detail" color="muted">
              {detail}
            </Text>
          ) : null}
        </Column>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({row: {paddingVertical: SPACE.sm}});
