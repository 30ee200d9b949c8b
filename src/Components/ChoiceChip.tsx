import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {SPACE} from '../constant/tokens';
import {Row} from './Layout';
import type {ChoiceProps} from './OptionList';
import {StatusChip} from './StatusChip';
import {Touchable} from './Touchable';

interface Props {
  label: string;
  /** Leave it out for a chip that acts as a button, such as a quick reply. */
  selected?: boolean;
  onPress(): unknown;
}

export function ChoiceChip({label, selected, onPress}: Props): ReactElement {
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={selected}
      onPress={onPress}
      style={styles.chip}>
      <StatusChip
        roomy
        label={label}
        tone={selected === false ? 'neutral' : 'info'}
        icon={selected ? 'checkmark' : undefined}
      />
    </Touchable>
  );
}

/** One choice among a few short ones. */
export function ChoiceChips<Value>({
  label,
  options,
  selected,
  onSelect,
}: ChoiceProps<Value>): ReactElement {
  return (
    <Row
      wrap
      gap="none"
      role="radiogroup"
      aria-label={label}
      style={styles.group}>
      {options.map(option => (
        <ChoiceChip
          key={option.label}
          label={option.label}
          selected={option.value === selected}
          onPress={() => onSelect(option.value)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {maxWidth: '100%'},
  group: {columnGap: SPACE.sm},
});
