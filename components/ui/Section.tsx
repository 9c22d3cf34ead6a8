import type { ReactNode } from 'react';

import { Column, Row } from './Stack';
import { Text } from './Text';

interface SectionProps {
  title: string;
  aside?: ReactNode;
  children?: ReactNode;
}

/** A title, with its children before it and `aside` at its right. */
export function Heading({ title, aside, children }: SectionProps) {
  return (
    <Row>
      {children}
      <Text variant="strong" role="heading" aria-level={2} fill>
        {title}
      </Text>
      {aside}
    </Row>
  );
}

export function Section({ title, aside, children }: SectionProps) {
  return (
    <Column gap={aside ? 'none' : 'sm'}>
      <Heading title={title} aside={aside} />
      {children}
    </Column>
  );
}

/** A control under its label. */
export function Labelled({ label, children }: { label: string; children: ReactNode }) {
  return (
    <Column gap="xs">
      <Text variant="tag" tone="secondary">
        {label}
      </Text>
      {children}
    </Column>
  );
}
