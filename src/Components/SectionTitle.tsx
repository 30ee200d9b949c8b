import type {ReactElement, ReactNode} from 'react';
import {Split} from './Layout';
import {Text} from './Text';

export function SectionTitle({
  title,
  trailing,
}: {
  title: string;
  trailing?: ReactNode;
}): ReactElement {
  return (
    <Split least="unwrapped" aside={trailing}>
      <Text role="heading" variant="strong">
        {title}
      </Text>
    </Split>
  );
}
