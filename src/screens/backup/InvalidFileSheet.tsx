import { type ReactElement, useState } from 'react';

import { Banner, Button, Sheet } from '@/components';
import { getErrorMessage } from '@/locales/errorMessage';
import { useLocalization } from '@/locales/LocalizationContext';

interface InvalidFileSheetProps {
  error: Error;
  visible: boolean;
  onClose: () => void;
  /** Called after the sheet has closed, because iOS cannot present the file picker before then. */
  onRetry: () => void;
}

export function InvalidFileSheet({
  error,
  onRetry,
  ...sheetProps
}: InvalidFileSheetProps): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const [isRetrying, setIsRetrying] = useState(false);

  function requestRetry(): void {
    setIsRetrying(true);
    sheetProps.onClose();
  }

  function handleClosed(): void {
    setIsRetrying(false);
    if (isRetrying) onRetry();
  }

  return (
    <Sheet
      {...sheetProps}
      title={t('backup.refusedTitle')}
      onClosed={handleClosed}
      footer={
        <Button
          icon="folder-open-outline"
          label={t('backup.chooseAnother')}
          onPress={requestRetry}
        />
      }
    >
      <Banner
        tone="danger"
        title={t('backup.nothingChanged')}
        body={getErrorMessage(error, localization)}
      />
    </Sheet>
  );
}
