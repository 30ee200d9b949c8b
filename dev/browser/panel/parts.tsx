import type {ReactElement, ReactNode} from 'react';

export function timeOfDay(at: number): string {
  return new Date(at).toLocaleTimeString();
}

export function Card({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

/** A value as the server spells it. */
export function Tag({value}: {value: string}): ReactElement {
  return (
    <span className="tag" data-value={value}>
      {value}
    </span>
  );
}

interface ChoiceProps<T> {
  label: string;
  options: Record<string, T>;
  value: T;
  onChange(value: T): void;
}

export function Choice<T>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<T>): ReactElement {
  return (
    <div className="row" role="group" aria-label={label}>
      <span>{label}</span>
      {Object.entries(options).map(([name, option]) => (
        <button
          key={name}
          aria-pressed={option === value}
          onClick={() => onChange(option)}>
          {name}
        </button>
      ))}
    </div>
  );
}
