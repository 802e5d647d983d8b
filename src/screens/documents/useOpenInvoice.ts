import { useNavigation } from '@react-navigation/native';

import type { Invoice } from '@/domain/documents/invoice';

/** Returns a function that opens a recorded invoice, where it can be shared again or removed. */
export function useOpenInvoice(): (invoice: Invoice) => void {
  const navigation = useNavigation();
  return (invoice) =>
    navigation.navigate('ExportPreview', {
      request: { format: 'invoice', invoice },
      invoiceId: invoice.id,
    });
}
