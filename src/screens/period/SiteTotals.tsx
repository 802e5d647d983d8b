import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ColorDot, ListGroup, ListRow, Text } from '@/components';
import { formatDecimalHours, formatDuration } from '@/domain/duration';
import type { SiteTotal } from '@/domain/periodTotals';
import { useLocalization } from '@/locales/LocalizationContext';
import { getSiteName } from '@/locales/siteName';
import { useTheme } from '@/theme';

interface SiteTotalsProps {
  siteTotals: SiteTotal[];
  onSelectSite: (siteId: string | null) => void;
}

/** The period's hours per site, which are also the legend of the day bars. */
export function SiteTotals({ siteTotals, onSelectSite }: SiteTotalsProps): ReactElement | null {
  const { t } = useLocalization();
  const { colors } = useTheme();
  if (siteTotals.length === 0) return null;
  return (
    // A visible heading would often end up directly above the pinned total and seem to label it.
    <View role="group" aria-label={t('period.sheet.bySite')}>
      <ListGroup>
        {siteTotals.map(({ site, minutes }) => (
          <ListRow
            key={site?.id ?? 'noSite'}
            leading={<ColorDot color={site?.color ?? colors.neutral} />}
            title={getSiteName(site, t)}
            chevron={false}
            onPress={() => onSelectSite(site?.id ?? null)}
            trailing={
              <>
                <Text tabular weight="semibold">
                  {formatDuration(minutes)}
                </Text>
                <Text
                  tabular
                  variant="caption"
                  tone="secondary"
                  align="right"
                  style={styles.decimal}
                >
                  {formatDecimalHours(minutes)}
                </Text>
              </>
            }
          />
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  // Aligns with the decimal column of the day rows.
  decimal: { minWidth: 42 },
});
