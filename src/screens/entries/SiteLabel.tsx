import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ColorDot, Row, Text } from '@/components';
import type { Site } from '@/domain/site';
import { useLocalization } from '@/locales/LocalizationContext';
import { getSiteName } from '@/locales/siteName';
import { spacing } from '@/theme';

export function SiteLabel({ site }: { site: Site | null }): ReactElement {
  const { t } = useLocalization();
  return (
    <Row style={styles.label}>
      {site && <ColorDot color={site.color} />}
      <Text weight="semibold" tone={site ? 'default' : 'secondary'}>
        {getSiteName(site, t)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1, paddingVertical: spacing.xs },
});
