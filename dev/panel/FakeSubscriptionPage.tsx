import type { ReactElement } from 'react';

import { Button, ListGroup, ListRow, Sheet } from '@/components';
import { ANNUAL_PRODUCT, type FakeBilling } from '@dev/fakes/billing';
import { useCell } from '@dev/useCell';

/** Stands in for the store's own subscription page. */
export function FakeSubscriptionPage({ billing }: { billing: FakeBilling }): ReactElement {
  const isOpen = useCell(billing.isSubscriptionPageOpen);
  const subscription = useCell(billing.subscription);
  const planName = subscription?.productId === ANNUAL_PRODUCT.id ? 'Annual' : 'Monthly';

  function closePage(): void {
    billing.isSubscriptionPageOpen.set(false);
  }

  function endSubscription(): void {
    billing.expireSubscription();
    closePage();
  }

  return (
    <Sheet visible={isOpen} title="Store subscriptions" onClose={closePage}>
      <ListGroup footnote="A release build opens the App Store or Google Play here.">
        <ListRow
          icon="ribbon"
          title="Jobsite Timesheet Pro"
          value={subscription ? planName : 'Ended'}
        />
      </ListGroup>
      <Button
        variant="tinted"
        tone="danger"
        label="End subscription now"
        onPress={endSubscription}
      />
    </Sheet>
  );
}
