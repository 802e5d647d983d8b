import type { ReactElement } from 'react';

import { TextField } from '@/components';
import { MAX_NAME_LENGTH } from '@/domain/site';
import { useLocalization } from '@/locales/LocalizationContext';

interface SiteSearchFieldProps {
  query: string;
  onChange: (query: string) => void;
  hasMatches: boolean;
}

export function SiteSearchField({
  query,
  onChange,
  hasMatches,
}: SiteSearchFieldProps): ReactElement {
  const { t } = useLocalization();
  return (
    <TextField
      label={t('sites.search.label')}
      placeholder={t('sites.search.placeholder')}
      hint={hasMatches ? undefined : t('sites.search.noMatches')}
      value={query}
      onChangeText={onChange}
      maxLength={MAX_NAME_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      clearButtonMode="while-editing"
      returnKeyType="search"
    />
  );
}
