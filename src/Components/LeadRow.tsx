import type {ReactElement, ReactNode} from 'react';
import {useRoom} from '../hooks';
import {Column, Row} from './Layout';

/** Text after a tile or a disc, which moves above it when large type needs the whole width. */
export function LeadRow({
  lead,
  children,
}: {
  lead: ReactNode;
  children: ReactNode;
}): ReactElement {
  return useRoom().narrow ? (
    <Column gap="sm">
      <Row>{lead}</Row>
      <Column>{children}</Column>
    </Column>
  ) : (
    <Row gap="md">
      {lead}
      <Column grow>{children}</Column>
    </Row>
  );
}
