import type { ReactElement } from 'react';

import { Button, FieldError, Stack } from '@/components';
import { findLocationProblem } from '@/domain/permissions';
import {
  LocationAccessError,
  useFixPermissionProblem,
  useOpenAppSettings,
  usePermissionStatus,
} from '@/hooks/permissions';
import { getErrorMessage } from '@/locales/errorMessage';
import { useLocalization } from '@/locales/LocalizationContext';

/**
 * Shows why an action that reads the position or the Wi-Fi name failed. A cause in the system
 * settings comes with a button to them, and disappears once it is resolved.
 */
export function ReadingError({ error }: { error: Error | null }): ReactElement | null {
  const localization = useLocalization();
  const status = usePermissionStatus().data;
  const fixProblem = useFixPermissionProblem();
  const openAppSettings = useOpenAppSettings();
  const problem = error instanceof LocationAccessError ? error.problem : null;
  const isResolved = problem && status && findLocationProblem(status) !== problem;
  if (!error || isResolved) return null;

  return (
    <Stack gap="sm">
      <FieldError message={getErrorMessage(error, localization)} />
      {problem && (
        <Button
          variant="tinted"
          size="small"
          icon="settings-outline"
          label={localization.t('permissions.openSettings')}
          onPress={() =>
            problem === 'locationOff' ? fixProblem.mutate(problem) : openAppSettings.mutate()
          }
        />
      )}
    </Stack>
  );
}
