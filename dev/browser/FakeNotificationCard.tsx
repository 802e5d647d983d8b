import type { ReactElement } from 'react';

import {
  Button,
  Card,
  Columns,
  IconButton,
  IconTile,
  Row,
  Stack,
  Text,
  Touchable,
} from '@/components';
import {
  NOTIFICATION_ACTIONS,
  type NotificationRequest,
  type NotificationResponse,
} from '@/ports/notifications';
import { useTheme } from '@/theme';
import { useCell } from '@dev/useCell';

import { device } from './browserApp';

interface FakeNotificationCardProps {
  request: NotificationRequest;
  /** Called after a response, and by the close button. */
  onClose: () => void;
}

export function FakeNotificationCard({
  request,
  onClose,
}: FakeNotificationCardProps): ReactElement {
  const { shadows } = useTheme();
  const labels = useCell(device.notifications.labels);
  const actions = NOTIFICATION_ACTIONS[request.category];

  function sendResponse(action: NotificationResponse['action']): void {
    device.notifications.respond({ notificationId: request.id, action });
    onClose();
  }

  return (
    <Card
      role="group"
      aria-label="Notification"
      padding="md"
      gap="sm"
      style={{ boxShadow: shadows.floating }}
    >
      <Row gap="md">
        <IconTile icon="time" variant="filled" />
        <Stack flex>
          <Touchable role="button" onPress={() => sendResponse('open')}>
            <Text weight="semibold">{request.title}</Text>
            <Text variant="caption" tone="secondary">
              {request.body}
            </Text>
          </Touchable>
        </Stack>
        <IconButton
          icon="chevron-up"
          variant="plain"
          tone="neutral"
          label="Hide notification"
          onPress={onClose}
        />
      </Row>
      {labels && actions.length > 0 && (
        <Columns>
          {actions.map((action) => (
            <Button
              key={action}
              variant="tinted"
              label={labels[action]}
              onPress={() => sendResponse(action)}
            />
          ))}
        </Columns>
      )}
    </Card>
  );
}
