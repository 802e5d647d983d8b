import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  type ButtonAction,
  IconTile,
  Row,
  Stack,
  Text,
  useAnnouncement,
} from '@/components';
import type { Confirmation } from '@/domain/detection/answers';
import type { Prompt, PromptTimes } from '@/domain/detection/prompt';
import type { Site } from '@/domain/site';
import { useClockLocalization } from '@/hooks/today';
import { useIsNarrowWindow } from '@/hooks/windowSize';
import { radius, spacing, useTheme } from '@/theme';

import { HeroCard } from './HeroCard';
import { countMinutes, describePrompt, getConfirmLabel, PROMPT_STYLES } from './promptContent';
import { PromptSteps } from './PromptSteps';

interface PromptCardProps {
  prompt: Prompt;
  runningSite: Site | null;
  /** Whether this card is tinted and has the screen's one filled button. */
  isPrimary: boolean;
  onConfirm: (confirmation: Confirmation) => void;
  onEditTimes: (prompt: Prompt) => void;
  onDismiss: (prompt: Prompt) => void;
}

/** Whether confirming `prompt` records a time that neither its title nor its buttons show. */
function hasUnstatedTime({ kind, times, unknownTimes }: Prompt): boolean {
  if (unknownTimes.length > 0) return kind !== 'departure';
  return kind === 'switch' || (kind === 'visit' && times.shiftEnd !== undefined);
}

export function PromptCard({
  prompt,
  runningSite,
  isPrimary,
  onConfirm,
  onEditTimes,
  onDismiss,
}: PromptCardProps): ReactElement {
  const localization = useClockLocalization();
  const { t, formatClockTime, formatMinutes } = localization;
  const { colors } = useTheme();
  const isNarrow = useIsNarrowWindow();
  const { icon, tone } = PROMPT_STYLES[prompt.kind];
  const { title, caption } = describePrompt(prompt, runningSite, localization);
  const promptId = prompt.id;
  useAnnouncement(title);

  // A time that is only a suggestion never takes the large button, which is tapped by habit.
  function getActions(): { main: ButtonAction; alternative?: ButtonAction } {
    const times: PromptTimes = prompt.times;
    const suggestedTimes = prompt.unknownTimes.flatMap((field) => times[field] ?? []);
    const editTimes = (): void => onEditTimes(prompt);
    if (suggestedTimes[0] === undefined) {
      const label = getConfirmLabel(prompt, runningSite, localization);
      return {
        main: { label, icon: 'checkmark', onPress: () => onConfirm({ promptId }) },
        alternative: { label: t('today.prompts.changeTime'), onPress: editTimes },
      };
    }
    const acceptAction = {
      label: t('today.prompts.unknownEnd.accept', { time: formatClockTime(suggestedTimes[0]) }),
      onPress: () => onConfirm({ promptId, times }),
    };
    return {
      main: { label: t('today.prompts.unknownEnd.choose'), icon: 'time', onPress: editTimes },
      alternative: suggestedTimes.length === 1 ? acceptAction : undefined,
    };
  }

  const { main, alternative } = getActions();
  return (
    <HeroCard tone={isPrimary ? tone : undefined} role="group" aria-label={title}>
      <Row gap="md">
        <View style={[styles.icon, { backgroundColor: colors.card }]}>
          <IconTile
            variant={isPrimary ? 'plain' : 'tinted'}
            icon={icon}
            tone={tone}
            size={isNarrow ? 36 : 44}
          />
        </View>
        <Stack flex gap="none">
          <Text role="heading" variant="headline">
            {title}
          </Text>
          <Text variant="caption" tone="secondary">
            {caption}
          </Text>
        </Stack>
      </Row>
      {hasUnstatedTime(prompt) && <PromptSteps prompt={prompt} runningSite={runningSite} />}
      <Button
        {...main}
        icon={isNarrow ? undefined : main.icon}
        size="large"
        tone={tone}
        variant={isPrimary ? 'filled' : 'tinted'}
      />
      {prompt.kind === 'switch' && prompt.canCountDrive && (
        <Button
          variant="tinted"
          icon={isNarrow ? undefined : 'car'}
          label={t('today.prompts.switch.countDrive', {
            duration: formatMinutes(countMinutes(prompt.times.shiftEnd, prompt.times.start)),
          })}
          style={[styles.driveButton, { backgroundColor: colors.card, borderColor: colors.border }]}
          onPress={() => onConfirm({ promptId, countDrive: true })}
        />
      )}
      <Row wrap gap="none" style={styles.links}>
        {alternative && <Button {...alternative} variant="plain" style={styles.link} />}
        <Button
          variant="plain"
          tone="neutral"
          label={t(`today.prompts.${prompt.kind}.dismiss`)}
          style={styles.link}
          onPress={() => onDismiss(prompt)}
        />
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  icon: { borderRadius: radius.chip },
  driveButton: { borderWidth: 1 },
  links: { marginTop: -spacing.xs, marginBottom: -spacing.sm, marginHorizontal: -spacing.sm },
  link: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: spacing.sm },
});
