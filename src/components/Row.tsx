import type { ReactElement } from 'react';

import { Stack, type StackProps } from './Stack';

export interface RowProps extends StackProps {
  wrap?: boolean;
}

/** A row with equal gaps and vertically centered children. */
export function Row({
  gap = 'sm',
  align = 'center',
  wrap = false,
  style,
  ...stackProps
}: RowProps): ReactElement {
  return (
    <Stack
      {...stackProps}
      gap={gap}
      align={align}
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
    />
  );
}
