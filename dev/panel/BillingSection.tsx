import type { ReactElement } from 'react';

import { ListGroup, OptionRow, SwitchRow } from '@/components';
import type { FakeBilling } from '@dev/fakes/billing';
import { useCell } from '@dev/useCell';

const PURCHASE_RESULTS = [
  { value: 'purchased', label: 'Succeeds' },
  { value: 'cancelled', label: 'Is canceled' },
  { value: 'pending', label: 'Stays pending' },
  { value: 'failed', label: 'Fails' },
] as const;

const STORE_STATUSES = [
  { value: 'available', label: 'Available' },
  { value: 'stalled', label: 'Keeps loading' },
  { value: 'unavailable', label: 'Unavailable' },
] as const;

/** Controls the fake store, which is offline whenever the network is. */
export function BillingSection({ billing }: { billing: FakeBilling }): ReactElement {
  const subscription = useCell(billing.subscription);
  const pendingProductId = useCell(billing.pendingProductId);
  const isTrialEligible = useCell(billing.isTrialEligible);
  const purchaseResult = useCell(billing.purchaseResult);
  const storeStatus = useCell(billing.storeStatus);
  return (
    <ListGroup title="Store">
      <SwitchRow
        title="Pro subscription"
        subtitle={
          pendingProductId ? 'Turn on to approve the pending payment' : 'Turning it off expires it'
        }
        value={subscription !== null}
        onValueChange={(isOn) =>
          isOn ? billing.activateSubscription() : billing.expireSubscription()
        }
      />
      <SwitchRow
        title="Eligible for a trial"
        value={isTrialEligible}
        onValueChange={billing.isTrialEligible.set}
      />
      <OptionRow
        title="A purchase"
        options={PURCHASE_RESULTS}
        value={purchaseResult}
        onSelect={billing.purchaseResult.set}
      />
      <OptionRow
        title="Store status"
        options={STORE_STATUSES}
        value={storeStatus}
        onSelect={billing.storeStatus.set}
      />
    </ListGroup>
  );
}
