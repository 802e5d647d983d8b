import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, type BadgeProps, ColorDot, Icon, Text, Touchable } from '@/components';
import type { TimeEntry } from '@/domain/entry';
import { findOpenBreak } from '@/domain/runningEntry';
import type { WithSite } from '@/domain/site';
import { useIsNarrowWindow } from '@/hooks/windowSize';
import { useLocalization } from '@/locales/LocalizationContext';
import { getSiteName } from '@/locales/siteName';
import { spacing, useTheme } from '@/theme';

import { HeroCard } from './HeroCard';
import { ShiftButtons, type ShiftButtonsProps } from './ShiftButtons';
import { ShiftSummary } from './ShiftSummary';
import { BreakTimer, ShiftTimer } from './ShiftTimer';

interface RunningShiftCardProps extends Omit<ShiftButtonsProps, 'isOnBreak'> {
  entry: WithSite<TimeEntry>;
  onCorrectSite: () => void;
  onCorrectStart: () => void;
}

export function RunningShiftCard({
  entry,
  onCorrectSite,
  onCorrectStart,
  ...buttonProps
}: RunningShiftCardProps): ReactElement {
  const { t } = useLocalization();
  const { colors } = useTheme();
  const isNarrow = useIsNarrowWindow();
  const openBreak = findOpenBreak(entry);
  const siteName = getSiteName(entry.site, t);
  const tone = openBreak ? 'warning' : 'info';
  const badge: BadgeProps = openBreak
    ? { tone: 'warning', icon: 'pause', label: t('today.running.onBreak') }
    : { tone: 'success', icon: 'ellipse', label: t('today.running.onClock') };

  return (
    <HeroCard tone={buttonProps.isCompact ? undefined : tone}>
      <View style={styles.status}>
        <View style={styles.header}>
          <Touchable
            aria-label={t('today.running.siteLabel', { site: siteName })}
            style={styles.site}
            onPress={onCorrectSite}
          >
            <ColorDot color={entry.site?.color ?? colors.neutral} />
            <Text variant="headline" numberOfLines={3}>
              {siteName}
            </Text>
            {!isNarrow && <Icon name="chevron-down" tone="secondary" size={14} />}
          </Touchable>
          <View style={styles.badge}>
            <Badge {...badge} icon={isNarrow ? undefined : badge.icon} />
          </View>
        </View>
        <ShiftTimer entry={entry} />
        <ShiftSummary entry={entry} onCorrectStart={onCorrectStart} />
      </View>
      {openBreak && <BreakTimer openBreak={openBreak} />}
      <ShiftButtons {...buttonProps} isOnBreak={openBreak !== null} />
    </HeroCard>
  );
}

// The site and the summary are touch targets taller than their text, so the space around them shrinks.
const styles = StyleSheet.create({
  status: { marginTop: -spacing.md, marginBottom: -spacing.sm },
  // Next to a long name or large text, the badge wraps above the name instead of truncating it.
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  site: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: 6,
    paddingVertical: spacing.sm,
  },
  badge: { paddingTop: spacing.md },
});
