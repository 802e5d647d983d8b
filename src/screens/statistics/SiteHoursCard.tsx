import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Row, StackedBar, Text, Touchable } from '@/components';
import { formatDuration } from '@/domain/duration';
import type { SiteTotal } from '@/domain/periodTotals';
import { useLocalization } from '@/locales/LocalizationContext';
import { getSiteName } from '@/locales/siteName';
import { spacing, useTheme } from '@/theme';

import { CardHeading } from './CardHeading';

interface SiteHoursCardProps {
  /** Largest first. */
  siteTotals: SiteTotal[];
  onSelectSite: (siteId: string | null) => void;
}

export function SiteHoursCard({ siteTotals, onSelectSite }: SiteHoursCardProps): ReactElement {
  const { t, formatMinutes } = useLocalization();
  const { colors } = useTheme();
  return (
    <Card gap="xs">
      <CardHeading title={t('statistics.sites.title')} />
      {siteTotals.map(({ site, minutes }) => (
        <Touchable
          key={site?.id ?? 'noSite'}
          aria-label={`${getSiteName(site, t)}, ${formatMinutes(minutes)}`}
          onPress={() => onSelectSite(site?.id ?? null)}
          style={styles.row}
        >
          <Row gap="md" align="flex-end" justify="space-between">
            <Text numberOfLines={2}>{getSiteName(site, t)}</Text>
            <Text tabular weight="semibold" style={styles.duration}>
              {formatDuration(minutes)}
            </Text>
          </Row>
          <StackedBar
            segments={[{ value: minutes, color: site?.color ?? colors.neutral }]}
            maxValue={siteTotals[0]?.minutes}
          />
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', gap: 6, paddingVertical: spacing.xs },
  duration: { flexShrink: 0 },
});
