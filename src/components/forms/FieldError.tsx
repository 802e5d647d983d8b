import type { ReactElement } from 'react';

import { Icon } from '../Icon';
import { Row } from '../Row';
import { Text } from '../Text';
import { useAnnouncement } from '../useAnnouncement';

/** The error beside a field. Renders nothing without a `message`. */
export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Row gap="xs" align="flex-start">
      <Icon name="alert-circle" tone="danger" size={17} />
      <Text role="alert" variant="caption" weight="medium" tone="danger">
        {message}
      </Text>
    </Row>
  );
}
