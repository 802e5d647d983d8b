import type { Clock } from '@/ports/clock';
import type {
  NotificationLabels,
  NotificationRequest,
  NotificationResponse,
  Notifications,
} from '@/ports/notifications';

import type { FakePermissions } from './permissions';
import { createStoredCell, type StateCell, type SyncStorage } from './stateCell';

export interface FakeNotifications extends Notifications {
  labels: StateCell<NotificationLabels | null>;
  scheduled: StateCell<NotificationRequest[]>;
  /** The notifications in the notification center. */
  presented: StateCell<NotificationRequest[]>;
  /** Every delivery that alerted the user, including those that were dismissed since. */
  history: StateCell<NotificationRequest[]>;
  /** Presents the scheduled notifications whose time has come. */
  deliverDue(): void;
  /** Taps a notification or one of its buttons. */
  respond(response: NotificationResponse): void;
}

export function createFakeNotifications(
  storage: SyncStorage,
  { clock, permissions }: { clock: Clock; permissions: FakePermissions },
  deliverResponse: (response: NotificationResponse) => void,
): FakeNotifications {
  const labels = createStoredCell<NotificationLabels | null>(storage, 'notificationLabels', null);
  const scheduled = createStoredCell<NotificationRequest[]>(storage, 'scheduledNotifications', []);
  const presented = createStoredCell<NotificationRequest[]>(storage, 'presentedNotifications', []);
  const history = createStoredCell<NotificationRequest[]>(storage, 'notificationHistory', []);

  function removeFrom(cell: StateCell<NotificationRequest[]>, id: string): void {
    cell.set(cell.get().filter((request) => request.id !== id));
  }

  function deliverDue(): void {
    const now = clock.now();
    for (const request of scheduled.get().filter(({ deliverAt }) => (deliverAt ?? now) <= now)) {
      removeFrom(scheduled, request.id);
      if (permissions.status.get().notifications !== 'granted') continue;
      removeFrom(presented, request.id);
      presented.set([...presented.get(), request]);
      if (request.isSilent) continue;
      history.set([...history.get(), { ...request, deliverAt: request.deliverAt ?? now }]);
    }
  }

  return {
    labels,
    scheduled,
    presented,
    history,
    deliverDue,
    configure: async (newLabels) => labels.set(newLabels),
    async schedule(request) {
      if (labels.get() === null) throw new Error('schedule was called before configure');
      deliverDue();
      removeFrom(scheduled, request.id);
      scheduled.set([...scheduled.get(), request]);
      deliverDue();
    },
    async remove(id) {
      deliverDue();
      removeFrom(scheduled, id);
      removeFrom(presented, id);
    },
    async listScheduledIds() {
      deliverDue();
      return scheduled.get().map((request) => request.id);
    },
    async listPresentedIds() {
      deliverDue();
      return presented.get().map((request) => request.id);
    },
    respond(response) {
      removeFrom(presented, response.notificationId);
      deliverResponse(response);
    },
  };
}
