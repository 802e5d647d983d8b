import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Button, Sheet } from '@/components';
import type { Site } from '@/domain/site';
import type { SaveSiteResult } from '@/hooks/sites';
import { useLocalization } from '@/locales/LocalizationContext';

import { NewSiteSheet } from './NewSiteSheet';
import { SiteOptionList, type SiteOptionListProps } from './SiteOptionList';

export interface SitePickerSheetProps extends SiteOptionListProps {
  visible: boolean;
  title?: string;
  /** Offers "New site here", which creates a site at the phone's position and selects it. */
  canCreate?: boolean;
  /** Also called after `onSelect`. */
  onClose: () => void;
}

export function SitePickerSheet({
  visible,
  title,
  canCreate = false,
  onSelect,
  onClose,
  ...listProps
}: SitePickerSheetProps): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const [isCreating, setIsCreating] = useState(false);

  function selectSite(site: Site | null): void {
    onSelect(site);
    onClose();
  }

  function selectCreatedSite({ site, needsExplainer }: SaveSiteResult): void {
    selectSite(site);
    if (needsExplainer) navigation.navigate('PermissionExplainer');
  }

  const footer = canCreate && (
    <Button
      variant="tinted"
      icon="add"
      label={t('sites.picker.create')}
      onPress={() => setIsCreating(true)}
    />
  );
  return (
    <>
      <Sheet
        visible={visible && !isCreating}
        title={title ?? t('sites.picker.title')}
        footer={footer}
        onClose={onClose}
      >
        <SiteOptionList {...listProps} onSelect={selectSite} />
      </Sheet>
      {canCreate && (
        <NewSiteSheet
          visible={visible && isCreating}
          onCreated={selectCreatedSite}
          onClose={() => setIsCreating(false)}
        />
      )}
    </>
  );
}
