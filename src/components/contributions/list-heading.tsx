import type { ReactNode } from 'react';

import { Text } from '@/components/ui/text';

export function ListHeading({ title }: { title: string }): ReactNode {
  return (
    <Text role="heading" variant="rowTitle">
      {title}
    </Text>
  );
}
