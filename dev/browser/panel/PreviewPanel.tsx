import { type ReactElement, Suspense } from 'react';

import { SectionHeading, Sheet } from '@/components';
import { listActiveSites } from '@/db/sites';
import { useLocalQuery } from '@/hooks/localData';
import { PushSection } from '@dev/crew/PushSection';
import { BillingSection } from '@dev/panel/BillingSection';
import { SnapshotSection } from '@dev/panel/SnapshotSection';
import { useCell } from '@dev/useCell';

import { device } from '../browserApp';
import { FakeNotificationCard } from '../FakeNotificationCard';
import { previewControls } from '../previewControls';
import { ClockSection } from './ClockSection';
import { DataSection } from './DataSection';
import { NetworkSection } from './NetworkSection';
import { PermissionSwitches } from './PermissionSwitches';
import { PositionSection } from './PositionSection';

interface PreviewPanelProps {
  visible: boolean;
  onClose: () => void;
}

export function PreviewPanel({ visible, onClose }: PreviewPanelProps): ReactElement {
  const sites = useLocalQuery(['previewSites'], ({ db }) => listActiveSites(db));
  const notifications = useCell(device.notifications.presented);
  return (
    <Sheet visible={visible} title="Dev panel" onClose={onClose}>
      <ClockSection />
      <PositionSection sites={sites} onMove={onClose} />
      {notifications.length > 0 && <SectionHeading title="Notification center" />}
      {visible &&
        notifications.map((request) => (
          <FakeNotificationCard key={request.id} request={request} onClose={onClose} />
        ))}
      <Suspense>
        <DataSection onDone={onClose} />
      </Suspense>
      <NetworkSection sites={sites} />
      <PermissionSwitches onChange={previewControls.setPermissions} />
      <BillingSection billing={device.billing} />
      <PushSection push={device.push} />
      <SnapshotSection device={device} />
    </Sheet>
  );
}
