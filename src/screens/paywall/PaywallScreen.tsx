import { type ReactElement, useState } from 'react';

import { useIsPro } from '@/hooks/pro';

import { OfferPage } from './OfferPage';
import { SubscriberPage } from './SubscriberPage';

export function PaywallScreen(): ReactElement {
  const isPro = useIsPro();
  // After a purchase the offer stays mounted, because it closes the screen.
  const [wasProOnOpen] = useState(isPro);
  return wasProOnOpen && isPro ? <SubscriberPage /> : <OfferPage />;
}
