import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import {
  Badge,
  Button,
  HeroRings,
  ListGroup,
  ListRow,
  Stack,
  StackPage,
  Text,
  useToast,
} from '@/components';
import {
  listPermissionProblems,
  PERMISSION_REQUEST_ORDER,
  type PermissionStatus,
} from '@/domain/permissions';
import { usePermissionStatus, useRequestPermissions } from '@/hooks/permissions';
import { useLocalization } from '@/locales/LocalizationContext';
import type { StackScreenProps } from '@/navigation/routes';

/** On a shorter screen the illustration would push the disclosure out of view. */
const MIN_ILLUSTRATED_HEIGHT = 660;

const STEPS = {
  foregroundLocation: { key: 'location', icon: 'navigate', tone: 'info' },
  backgroundLocation: { key: 'always', icon: 'infinite', tone: 'primary' },
  notifications: { key: 'notifications', icon: 'notifications', tone: 'warning' },
} as const;

/**
 * Precedes every request for background location. Google Play requires this disclosure, with its
 * wording on use while the app is closed and a way to decline.
 */
export function PermissionExplainerScreen({
  navigation,
}: StackScreenProps<'PermissionExplainer'>): ReactElement {
  const { t } = useLocalization();
  const { height, fontScale } = useWindowDimensions();
  const { showToast } = useToast();
  const status = usePermissionStatus().data;
  const requestPermissions = useRequestPermissions();

  function finishRequests(newStatus: PermissionStatus): void {
    navigation.goBack();
    if (listPermissionProblems(newStatus).length === 0) {
      showToast({ message: t('permissions.explainer.enabled') });
    }
  }

  const footer = (
    <Stack gap="xs">
      <Button
        size="large"
        label={t('permissions.explainer.accept')}
        loading={requestPermissions.isPending || requestPermissions.isSuccess}
        onPress={() => requestPermissions.mutate(undefined, { onSuccess: finishRequests })}
      />
      <Button
        variant="plain"
        tone="neutral"
        label={t('permissions.explainer.decline')}
        onPress={navigation.goBack}
      />
    </Stack>
  );
  return (
    <StackPage footer={footer}>
      {height / fontScale >= MIN_ILLUSTRATED_HEIGHT && (
        <HeroRings icon="notifications" size={148} />
      )}
      <Text role="heading" variant="figure" align="center">
        {t('permissions.explainer.title')}
      </Text>
      <Text align="center">{t('permissions.explainer.disclosure')}</Text>
      <ListGroup>
        {PERMISSION_REQUEST_ORDER.map((name) => (
          <ListRow
            key={name}
            icon={STEPS[name].icon}
            tone={STEPS[name].tone}
            title={t(`permissions.explainer.${STEPS[name].key}Title`)}
            subtitle={t(`permissions.explainer.${STEPS[name].key}Body`)}
            trailing={
              status?.[name] === 'granted' && (
                <Badge tone="success" icon="checkmark-circle" label={t('common.done')} />
              )
            }
          />
        ))}
      </ListGroup>
      <Text variant="caption" tone="secondary" align="center">
        {t('permissions.explainer.privacy')}
      </Text>
    </StackPage>
  );
}
