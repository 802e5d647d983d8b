import type { ReactElement } from 'react';

import { ListGroup, ListRow } from '@/components';

import type { FakePush } from '../fakes/push';

export function PushSection({ push }: { push: FakePush }): ReactElement {
  return (
    <ListGroup title="Crew" footnote="The dev server prints the test logins and each sign-in code.">
      <ListRow
        title="Send a test push"
        subtitle="A signed-in app fetches decisions and new submissions"
        chevron={false}
        onPress={() => push.deliverMessage({ type: 'ready' })}
      />
    </ListGroup>
  );
}
