import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ColorDot, Row, Stack, Text } from '@/components';
import type { Prompt, PromptTimes } from '@/domain/detection/prompt';
import type { Site } from '@/domain/site';
import { useClockLocalization } from '@/hooks/today';
import { getSiteName } from '@/locales/siteName';
import { radius, spacing, useTheme } from '@/theme';

interface PromptStepsProps {
  prompt: Prompt;
  runningSite: Site | null;
}

/** Lists each clock-out and clock-in that confirming `prompt` records. */
export function PromptSteps({ prompt, runningSite }: PromptStepsProps): ReactElement {
  const { t, formatClockTime } = useClockLocalization();
  const { colors } = useTheme();
  const times: PromptTimes = prompt.times;
  const steps = [
    { field: 'shiftEnd', site: runningSite, labelKey: 'clockOutStep' },
    { field: 'start', site: prompt.site, labelKey: 'clockInStep' },
    { field: 'end', site: prompt.site, labelKey: 'clockOutStep' },
  ] as const;

  return (
    <Stack
      gap="sm"
      style={[styles.list, { backgroundColor: colors.card, borderColor: colors.border }]}
    >
      {steps.map(({ field, site, labelKey }) => {
        const at = times[field];
        if (at === undefined) return null;
        return (
          <Row key={field} accessible>
            <ColorDot color={site?.color ?? colors.neutral} />
            <Text variant="caption" numberOfLines={3} style={styles.label}>
              {site
                ? t(`today.prompts.${labelKey}`, { site: getSiteName(site, t) })
                : t('today.timeEditor.fields.shiftEnd')}
            </Text>
            <Text variant="caption" weight="semibold">
              {prompt.unknownTimes.includes(field) ? '?' : formatClockTime(at)}
            </Text>
          </Row>
        );
      })}
    </Stack>
  );
}

const styles = StyleSheet.create({
  list: { padding: spacing.md, borderWidth: 1, borderRadius: radius.button },
  label: { flex: 1 },
});
