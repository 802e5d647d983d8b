import type { ReactElement } from 'react';
import { FlatList, type ListRenderItemInfo, StyleSheet } from 'react-native';

import {
  EmptyState,
  ListGroupItem,
  ListRow,
  StackPage,
  Text,
  usePageListProps,
} from '@/components';
import { calculateInvoiceTotals, getBilledRange, type Invoice } from '@/domain/documents/invoice';
import { useInvoices } from '@/hooks/documents';
import { useLocalization } from '@/locales/LocalizationContext';
import type { StackScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme';

import { useOpenInvoice } from './useOpenInvoice';

export function InvoiceHistoryScreen({
  navigation,
}: StackScreenProps<'InvoiceHistory'>): ReactElement {
  const { t, formatDateRange, formatMoney } = useLocalization();
  const listProps = usePageListProps();
  const invoices = useInvoices();
  const openInvoice = useOpenInvoice();
  const isEmpty = invoices.length === 0;

  function renderInvoice({ item: invoice, index }: ListRenderItemInfo<Invoice>): ReactElement {
    return (
      <ListGroupItem isFirst={index === 0} isLast={index === invoices.length - 1}>
        <ListRow
          title={invoice.number}
          subtitle={`${invoice.clientName}\n${formatDateRange(getBilledRange(invoice), 'monthDayYear')}`}
          figure={formatMoney(calculateInvoiceTotals(invoice).totalCents, invoice.currency)}
          onPress={() => openInvoice(invoice)}
        />
      </ListGroupItem>
    );
  }

  return (
    <StackPage scrollable={isEmpty} title={t('documents.history.title')} onBack={navigation.goBack}>
      {isEmpty ? (
        <EmptyState
          icon="receipt"
          title={t('documents.history.emptyTitle')}
          message={t('documents.history.emptyBody')}
          action={{ label: t('documents.history.create'), onPress: navigation.goBack }}
        />
      ) : (
        <FlatList
          {...listProps}
          data={invoices}
          keyExtractor={(invoice) => invoice.id}
          renderItem={renderInvoice}
          ListFooterComponent={
            <Text variant="caption" tone="secondary" style={styles.footnote}>
              {t('documents.history.footnote')}
            </Text>
          }
        />
      )}
    </StackPage>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingTop: spacing.sm, paddingHorizontal: spacing.xs },
});
