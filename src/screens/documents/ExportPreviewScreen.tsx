import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, IconButton, StackPage, useConfirm, useToast } from '@/components';
import { useNativeViews } from '@/hooks/appContext';
import { useDeleteInvoice, useDocumentPreview, useShareDocument } from '@/hooks/documents';
import { useLocalization } from '@/locales/LocalizationContext';
import type { StackScreenProps } from '@/navigation/routes';
import { radius, spacing, useTheme } from '@/theme';

import { TotalsCard } from './TotalsCard';

export function ExportPreviewScreen({
  navigation,
  route,
}: StackScreenProps<'ExportPreview'>): ReactElement {
  const { request, invoiceId } = route.params;
  const { t, formatMoney } = useLocalization();
  const { colors } = useTheme();
  const { showToast } = useToast();
  const confirm = useConfirm();
  const { DocumentPreview } = useNativeViews();
  const { html, minutes, amount } = useDocumentPreview(request);
  const shareDocument = useShareDocument();
  const deleteInvoice = useDeleteInvoice();
  const number = request.format === 'invoice' ? request.invoice.number : '';

  function showRecordedToast(): void {
    if (number && !invoiceId) showToast({ message: t('documents.preview.recorded') });
  }

  async function confirmRemoval(id: string): Promise<void> {
    const isConfirmed = await confirm({
      title: t('documents.history.removeTitle', { number }),
      message: t('documents.history.removeBody'),
      confirmLabel: t('documents.history.removeConfirm'),
      destructive: true,
    });
    if (!isConfirmed) return;
    deleteInvoice.mutate(id, {
      onSuccess() {
        navigation.goBack();
        showToast({ message: t('documents.history.removed', { number }) });
      },
    });
  }

  const action = invoiceId ? (
    <IconButton
      icon="trash-outline"
      tone="danger"
      label={t('documents.history.remove')}
      onPress={() => confirmRemoval(invoiceId)}
    />
  ) : (
    shareDocument.isSuccess && (
      <IconButton
        icon="checkmark"
        tone="success"
        label={t('common.done')}
        onPress={() => navigation.popToTop()}
      />
    )
  );
  const footer = (
    <>
      <TotalsCard
        label={t('documents.total')}
        minutes={minutes}
        amount={amount && formatMoney(amount.cents, amount.currency)}
      />
      <Button
        icon="share-outline"
        label={t(`documents.preview.share.${request.format}`)}
        loading={shareDocument.isPending}
        onPress={() => shareDocument.mutate(request, { onSuccess: showRecordedToast })}
      />
    </>
  );

  return (
    <StackPage
      scrollable={false}
      title={t('documents.preview.title')}
      onBack={navigation.goBack}
      action={action}
      footer={footer}
    >
      <View style={[styles.document, { borderColor: colors.border }]}>
        <DocumentPreview
          html={html}
          accessibilityLabel={t(`documents.formats.${request.format}`)}
        />
      </View>
    </StackPage>
  );
}

const styles = StyleSheet.create({
  document: {
    flex: 1,
    marginHorizontal: spacing.lg,
    marginTop: spacing.xs,
    // Clears the gradient above the page's footer, which would darken the white document.
    marginBottom: spacing.lg,
    borderWidth: 1,
    borderRadius: radius.chip,
    overflow: 'hidden',
  },
});
