import { type ReactElement, useState } from 'react';

import { ListRow, OptionSheet, Text, useConfirm } from '@/components';
import { isListedCurrency, LISTED_CURRENCIES } from '@/domain/currency';
import { getExampleRate, rescaleRate } from '@/domain/rates';
import { useChangeCurrency } from '@/hooks/rates';
import { useSettings } from '@/hooks/settings';
import { useLocalization } from '@/locales/LocalizationContext';

export function CurrencyRow(): ReactElement {
  const { t, formatMoney, device } = useLocalization();
  const confirm = useConfirm();
  const settings = useSettings();
  const changeCurrency = useChangeCurrency();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { currency } = settings;

  const codes = new Set([currency, device.currencyCode ?? currency, ...LISTED_CURRENCIES]);
  const options = [...codes].map((code) =>
    isListedCurrency(code)
      ? {
          value: code,
          label: t(`pay.currency.names.${code}`),
          trailing: (
            <Text variant="caption" tone="secondary">
              {code}
            </Text>
          ),
        }
      : { value: code, label: code },
  );

  async function selectCurrency(newCurrency: string): Promise<void> {
    if (newCurrency === currency) return;
    const rateCents = getExampleRate(settings);
    const isConfirmed = await confirm({
      title: t('pay.currency.confirmTitle', { currency: newCurrency }),
      message: t('pay.currency.confirmBody', {
        from: formatMoney(rateCents, currency),
        to: formatMoney(rescaleRate(rateCents, currency, newCurrency), newCurrency),
      }),
      confirmLabel: t('pay.currency.confirm'),
    });
    if (isConfirmed) changeCurrency.mutate(newCurrency);
  }

  return (
    <>
      <ListRow
        icon="globe"
        tone="info"
        title={t('pay.currency.title')}
        value={currency}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        visible={isSheetOpen}
        title={t('pay.currency.title')}
        options={options}
        value={currency}
        onSelect={selectCurrency}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
