import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListGroup, ListRow, OptionRow } from '@/components';
import { APPEARANCES, LANGUAGE_PREFERENCES } from '@/domain/settings';
import { usePermissionProblems } from '@/hooks/permissions';
import { useSettings, useUpdateSettings } from '@/hooks/settings';
import { useLocalization } from '@/locales/LocalizationContext';

export function PhoneSection(): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const problemCount = usePermissionProblems().length;
  return (
    <ListGroup title={t('settings.sections.phone')}>
      <ListRow
        icon="shield-checkmark"
        tone="success"
        title={t('settings.permissions')}
        value={
          problemCount === 0
            ? t('settings.permissionsOk')
            : t('settings.permissionsToFix', { count: problemCount })
        }
        onPress={() => navigation.navigate('Permissions')}
      />
      <OptionRow
        icon="moon"
        title={t('settings.appearance.title')}
        options={APPEARANCES.map((value) => ({ value, label: t(`settings.appearance.${value}`) }))}
        value={settings.appearance}
        onSelect={(appearance) => updateSettings.mutate({ appearance })}
      />
      <OptionRow
        icon="language"
        tone="info"
        title={t('settings.language.title')}
        options={LANGUAGE_PREFERENCES.map((value) => ({
          value,
          label: t(`settings.language.${value}`),
        }))}
        value={settings.language}
        onSelect={(language) => updateSettings.mutate({ language })}
      />
    </ListGroup>
  );
}
