import type {ReactElement} from 'react';
import {Checkbox} from './Checkbox';
import {Column} from './Layout';
import {Sheet} from './Sheet';

export interface ChoiceProps<Value> {
  /** Names the group. */
  label: string;
  options: readonly {value: Value; label: string; detail?: string}[];
  selected: NoInfer<Value> | null | undefined;
  onSelect(value: NoInfer<Value>): unknown;
}

export function OptionList<Value>({
  label,
  options,
  selected,
  onSelect,
}: ChoiceProps<Value>): ReactElement {
  return (
    <Column gap="xs" role="radiogroup" aria-label={label}>
      {options.map(({value, ...text}) => (
        <Checkbox
          key={text.label}
          {...text}
          role="radio"
          checked={value === selected}
          onChange={() => onSelect(value)}
        />
      ))}
    </Column>
  );
}

/** A sheet of options that closes on a choice. */
export function OptionPicker<Value>({
  visible,
  onClose,
  onSelect,
  ...choice
}: ChoiceProps<Value> & {visible: boolean; onClose(): void}): ReactElement {
  const choose = (value: Value): void => {
    onClose();
    onSelect(value);
  };
  return (
    <Sheet visible={visible} title={choice.label} onClose={onClose}>
      <OptionList {...choice} onSelect={choose} />
    </Sheet>
  );
}
