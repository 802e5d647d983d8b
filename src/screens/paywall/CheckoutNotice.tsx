import type { ReactElement } from 'react';

import { Banner, useAnnouncement } from '@/components';
import { type Checkout, isStoreOfflineError } from '@/hooks/billing';
import { getErrorMessage } from '@/locales/errorMessage';
import { useLocalization } from '@/locales/LocalizationContext';

const NOTICES = [
  { outcome: 'cancelled', tone: 'info', icon: 'information-circle' },
  { outcome: 'pending', tone: 'warning', icon: 'hourglass' },
  { outcome: 'nothingToRestore', tone: 'info', icon: 'search' },
] as const;

export function hasCheckoutNotice({ error, outcome }: Checkout): boolean {
  return error !== null || NOTICES.some((notice) => notice.outcome === outcome);
}

export function StoreErrorBanner({ title, error }: { title: string; error: Error }): ReactElement {
  const localization = useLocalization();
  const body = getErrorMessage(error, localization);
  return isStoreOfflineError(error) ? (
    <Banner
      tone="danger"
      icon="cloud-offline"
      title={localization.t('billing.offlineTitle')}
      body={body}
    />
  ) : (
    <Banner tone="danger" title={title} body={body} />
  );
}

/** Explains a purchase or restore that ended without Pro. */
export function CheckoutNotice({ checkout }: { checkout: Checkout }): ReactElement | null {
  const { t } = useLocalization();
  const notice = NOTICES.find(({ outcome }) => outcome === checkout.outcome);
  useAnnouncement(notice && t(`billing.notices.${notice.outcome}.title`));

  if (checkout.error)
    return <StoreErrorBanner title={t('billing.checkoutFailed')} error={checkout.error} />;
  if (!notice) return null;
  return (
    <Banner
      tone={notice.tone}
      icon={notice.icon}
      title={t(`billing.notices.${notice.outcome}.title`)}
      body={t(`billing.notices.${notice.outcome}.body`)}
    />
  );
}
