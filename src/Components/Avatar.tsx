import type {ReactElement} from 'react';
import {Disc} from './Disc';
import {Text} from './Text';

function initials(name: string): string {
  const [first = '', ...others] = name
    .trim()
    .split(/\s+/)
    .map(([letter]) => letter);
  return (first + (others.pop() ?? '')).toUpperCase();
}

export function Avatar({
  name,
  size = 'sm',
}: {
  name: string;
  size?: 'sm' | 'md';
}): ReactElement {
  return (
    <Disc fill="infoFill" size={size}>
      <Text
        aria-hidden
        capped
        variant={size === 'sm' ? 'strong' : 'heading'}
        color="info">
        {initials(name)}
      </Text>
    </Disc>
  );
}
