import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { playHaptic, Skeleton, Stack } from '@/components';
import { getAnnualSavingsPercent, type Product } from '@/domain/billing';
import { useLocalization } from '@/locales/LocalizationContext';

import { StoreErrorBanner } from './CheckoutNotice';
import { PLAN_CARD_HEIGHT, PlanCard } from './PlanCard';

interface PlanListProps {
  products: UseQueryResult<Product[]>;
  selectedId: string | undefined;
  onSelect: (productId: string) => void;
}

export function PlanList({
  products: { data, error },
  selectedId,
  onSelect,
}: PlanListProps): ReactElement {
  const { t } = useLocalization();
  if (error) return <StoreErrorBanner title={t('billing.pricesFailed')} error={error} />;
  if (!data) return <Skeleton count={2} height={PLAN_CARD_HEIGHT} />;
  return (
    <Stack role="radiogroup" aria-label={t('billing.plans')}>
      {data.map((product) => (
        <PlanCard
          key={product.id}
          product={product}
          savingsPercent={product.period === 'annual' ? getAnnualSavingsPercent(data) : null}
          isSelected={product.id === selectedId}
          onSelect={() => {
            void playHaptic('selection');
            onSelect(product.id);
          }}
        />
      ))}
    </Stack>
  );
}
