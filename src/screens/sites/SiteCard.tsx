import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  Badge,
  type BadgeProps,
  Card,
  Divider,
  Icon,
  type IconName,
  IconTile,
  Row,
  Text,
} from '@/components';
import { formatDuration } from '@/domain/duration';
import type { DetectionStatus } from '@/domain/site';
import type { SiteSummary } from '@/hooks/sites';
import { useIsNarrowWindow } from '@/hooks/windowSize';
import { useLocalization } from '@/locales/LocalizationContext';
import { spacing } from '@/theme';

/** When the name would get less than this width, the badge wraps below it. */
const MIN_NAME_WIDTH = 104;
/** A longer name takes the full width. */
const MAX_SHORT_NAME_LENGTH = 28;

const BADGE_STYLES: Record<DetectionStatus, Omit<BadgeProps, 'label'>> = {
  active: { tone: 'success', icon: 'radio-outline' },
  noPermission: { tone: 'warning', icon: 'warning' },
  off: { tone: 'neutral', icon: 'notifications-off' },
};

interface SiteCardProps extends SiteSummary {
  /** Null until the permissions have been read. */
  status: DetectionStatus | null;
  onPress: () => void;
}

function SiteAttribute({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <Row gap="xs">
      <Icon name={icon} tone="secondary" size={15} />
      <Text variant="caption" tone="secondary">
        {text}
      </Text>
    </Row>
  );
}

export function SiteCard({ site, periodMinutes, status, onPress }: SiteCardProps): ReactElement {
  const { t, formatDistance } = useLocalization();
  const { fontScale } = useWindowDimensions();
  const isNarrow = useIsNarrowWindow();
  const labels = {
    name: site.name,
    client: site.clientName ?? t('sites.list.noClient'),
    status: status ? t(`sites.status.${status}`) : '',
    duration: formatDuration(periodMinutes),
  };
  const flexBasis = site.name.length > MAX_SHORT_NAME_LENGTH ? '100%' : MIN_NAME_WIDTH * fontScale;
  const networkCount = site.wifiSsids.length;

  return (
    <Card aria-label={t('sites.list.cardLabel', labels)} onPress={onPress} style={styles.card}>
      <Row gap="md" align="flex-start">
        <IconTile icon="location" color={site.color} size={isNarrow ? 32 : 40} />
        <Row flex wrap>
          <View style={[styles.names, { flexBasis }]}>
            <Text variant="headline">{labels.name}</Text>
            <Text variant="caption" tone="secondary">
              {labels.client}
            </Text>
          </View>
          {status && (
            <Badge
              {...BADGE_STYLES[status]}
              icon={isNarrow ? undefined : BADGE_STYLES[status].icon}
              label={labels.status}
            />
          )}
        </Row>
      </Row>
      <Divider />
      <Row wrap gap="xs" justify="space-between">
        <Row wrap gap="md">
          <SiteAttribute icon="locate-outline" text={formatDistance(site.radiusM)} />
          {networkCount > 0 && (
            <SiteAttribute
              icon="wifi"
              text={
                isNarrow
                  ? String(networkCount)
                  : t('sites.list.networkCount', { count: networkCount })
              }
            />
          )}
        </Row>
        <Text variant="caption" tone="secondary">
          <Text tabular weight="semibold" tone="default">
            {labels.duration}
          </Text>{' '}
          {t('sites.list.thisPeriod')}
        </Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  names: { flexGrow: 1, flexShrink: 1 },
});
