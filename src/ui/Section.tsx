import type { ReactNode } from 'react';

import { Column, Row } from './Layout';
import { Text } from './Text';

interface SectionProps {
  title: string;
  /** Displayed to the right of `title`. */
  accessory?: ReactNode;
  children: ReactNode;
}

export function Section({ title, accessory, children }: SectionProps) {
  return (
    <Column role="group" aria-label={title} gap="xs">
      <Row justify="space-between">
        <Text role="heading" variant="section">
          {title}
        </Text>
        {accessory}
      </Row>
      {children}
    </Column>
  );
}
