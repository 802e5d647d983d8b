import { clear } from 'idb-keyval';
import { type ReactElement, use } from 'react';

import { ListGroup, ListRow, SwitchRow } from '@/components';
import { useCell } from '@dev/useCell';

import { pendingDisk } from '../browserApp';
import { previewControls } from '../previewControls';

async function resetPreview(): Promise<void> {
  await clear();
  localStorage.clear();
  window.location.replace('/');
}

export function DataSection({ onDone }: { onDone: () => void }): ReactElement {
  const disk = use(pendingDisk);
  const isDiskFull = useCell(disk.isFull);
  return (
    <ListGroup title="App and data">
      <ListRow
        icon="albums"
        title="Load sample data"
        chevron={false}
        onPress={() => void previewControls.loadSampleData().then(onDone)}
      />
      <ListRow
        icon="phone-portrait"
        tone="info"
        title="Switch away and back"
        chevron={false}
        onPress={() => {
          previewControls.reopenApp();
          onDone();
        }}
      />
      <SwitchRow
        icon="server"
        tone="warning"
        title="Storage is full"
        value={isDiskFull}
        onValueChange={disk.isFull.set}
      />
      <ListRow
        icon="refresh"
        tone="danger"
        title="Reset to a fresh install"
        chevron={false}
        onPress={() => void resetPreview()}
      />
    </ListGroup>
  );
}
