import type { ReactElement } from 'react';

import { Banner, Sheet } from '@/components';
import { getErrorMessage } from '@/locales/errorMessage';
import { useLocalization } from '@/locales/LocalizationContext';

interface InvalidFileSheetProps {
  error: Error;
  visible: boolean;
  onClose: () => void;
}

export function InvalidFileSheet({ error, ...sheetProps }: InvalidFileSheetProps): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  return (
    <Sheet {...sheetProps} title={t('backup.refusedTitle')}>
      <Banner
        tone="danger"
        title={t('backup.nothingChanged')}
        body={getErrorMessage(error, localization)}
      />
    </Sheet>
  );
}
