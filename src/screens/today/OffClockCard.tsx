import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Icon, IconTile, Row, Stack, Text, Touchable } from '@/components';
import type { Site } from '@/domain/site';
import { type TodayOverview, useSelectableSite } from '@/hooks/today';
import { useIsNarrowWindow } from '@/hooks/windowSize';
import { useLocalization } from '@/locales/LocalizationContext';
import { getSiteName } from '@/locales/siteName';
import { radius, sizes, spacing, useTheme } from '@/theme';

import { HeroCard } from './HeroCard';
import { OffClockStatus } from './OffClockStatus';
import type { SiteRequest } from './useClockActions';

interface OffClockCardProps {
  overview: TodayOverview;
  /** Leaves the room and the filled button to a prompt. */
  isCompact: boolean;
  requestSite: (request: SiteRequest) => void;
  onClockIn: (site: Site | null) => void;
  onClockInWithoutChoice: () => void;
}

interface SiteSelectorProps {
  /** Null is the choice "No site"; undefined is no choice yet. */
  site: Site | null | undefined;
  caption: string | null | undefined;
  onPress: () => void;
}

function SiteSelector({ site, caption, onPress }: SiteSelectorProps): ReactElement {
  const { t } = useLocalization();
  const { colors } = useTheme();
  const isNarrow = useIsNarrowWindow();
  const name = site === undefined ? t('today.offClock.chooseSite') : getSiteName(site, t);
  return (
    <Touchable
      aria-label={site === undefined ? name : t('today.offClock.siteLabel', { site: name })}
      style={[styles.selector, { backgroundColor: colors.card, borderColor: colors.border }]}
      onPress={onPress}
    >
      <IconTile icon="location" tone="neutral" color={site?.color} size={isNarrow ? 32 : 44} />
      <Stack flex gap="none">
        <Text variant="headline">{name}</Text>
        {caption ? (
          <Text variant="caption" tone="secondary" numberOfLines={2}>
            {caption}
          </Text>
        ) : null}
      </Stack>
      <Icon name="chevron-down" tone="primary" />
    </Touchable>
  );
}

export function OffClockCard({
  overview,
  isCompact,
  requestSite,
  onClockIn,
  onClockInWithoutChoice,
}: OffClockCardProps): ReactElement {
  const { t } = useLocalization();
  const isNarrow = useIsNarrowWindow();
  const { suggestion, hasSites } = overview;
  const [siteId, setSiteId] = useState<string | null | undefined>(suggestion?.site.id);
  const storedSite = useSelectableSite(siteId ?? null) ?? undefined;
  const site = siteId === null || !hasSites ? null : storedSite;
  const reason = siteId === suggestion?.site.id ? suggestion?.reason : undefined;

  if (isCompact) {
    // This layout names no site, so it may assume only the one that the phone is inside.
    const isInside = suggestion?.reason === 'inside';
    return (
      <HeroCard>
        <Row wrap style={!isNarrow && styles.compactRow}>
          <OffClockStatus overview={overview} variant="headline" />
          <Button
            variant="tinted"
            tone="success"
            size={isNarrow ? 'small' : 'medium'}
            label={t('today.offClock.clockInNow')}
            style={styles.compactButton}
            onPress={isInside ? () => onClockIn(suggestion.site) : onClockInWithoutChoice}
          />
        </Row>
      </HeroCard>
    );
  }

  function selectSite(): void {
    requestSite({
      title: t('today.sitePicker.clockIn'),
      selectedSiteId: site && site.id,
      nullOption: 'noSite',
      onSelect: (selectedSite) => setSiteId(selectedSite?.id ?? null),
    });
  }

  return (
    <HeroCard tone="success" gap="lg">
      <OffClockStatus overview={overview} variant="heading" />
      <SiteSelector
        site={site}
        caption={reason ? t(`today.offClock.reasons.${reason}`) : site?.clientName}
        onPress={selectSite}
      />
      <Button
        size="large"
        tone="success"
        icon="play"
        label={t('today.offClock.clockIn')}
        onPress={site === undefined ? onClockInWithoutChoice : () => onClockIn(site)}
      />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  selector: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  compactRow: { marginVertical: -spacing.xs, marginRight: -spacing.xs },
  compactButton: {
    minHeight: sizes.largeButton,
    flexGrow: 1,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.card,
  },
});
