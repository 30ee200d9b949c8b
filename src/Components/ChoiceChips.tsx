import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {ICON_SIZE, SPACE} from '../constant/tokens';
import {useDependencies} from '../hooks';
import {chunk} from '../lib/chunk';
import {Row} from './Layout';
import type {ChoiceProps} from './OptionList';
import {StatusChip} from './StatusChip';
import {Touchable} from './Touchable';

const TICK_WIDTH = ICON_SIZE.sm + SPACE.xs;

/** One choice among a few short ones. They fill their line, and wrap in twos or threes so that none is left alone. */
export function ChoiceChips<Value>({
  label,
  options,
  selected,
  onSelect,
}: ChoiceProps<Value>): ReactElement {
  const {haptics} = useDependencies().ports;
  // The tick's room is shared out until it shows, so that choosing does not wrap the line under the finger.
  const chosen = options.some(({value}) => value === selected);
  const paddingHorizontal =
    SPACE.sm + (chosen ? 0 : TICK_WIDTH / 2 / options.length);

  function chip(option: (typeof options)[number]): ReactElement {
    const checked = option.value === selected;
    return (
      <Touchable
        key={option.label}
        role="radio"
        aria-label={option.label}
        aria-checked={checked}
        onPress={() => {
          haptics.play('selection');
          onSelect(option.value);
        }}
        style={styles.filling}>
        <StatusChip
          roomy
          label={option.label}
          tone={checked ? 'info' : 'neutral'}
          icon={checked ? 'checkmark' : undefined}
          style={[styles.chip, {paddingHorizontal}]}
        />
      </Touchable>
    );
  }

  return (
    <Row
      wrap
      gap="none"
      role="radiogroup"
      aria-label={label}
      style={styles.line}>
      {chunk(options, options.length > 4 ? 3 : 2).map((run, index) => (
        <Row key={index} wrap gap="none" style={[styles.line, styles.filling]}>
          {run.map(chip)}
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  line: {columnGap: SPACE.xs},
  filling: {flexGrow: 1, maxWidth: '100%'},
  chip: {
    justifyContent: 'center',
    marginVertical: SPACE.xs,
  },
});
