import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import type { Notice } from '@/domain/shiftOutcome';
import { useNotices } from '@/hooks/prompts';
import type { TabScreenProps } from '@/navigation/routes';

import type { ClockActions } from './useClockActions';
import { type FinalOutcome, useOutcomeToast } from './useOutcomeToast';
import type { PromptActions } from './usePromptActions';

/** iOS cannot present a sheet while it is still dismissing a modal screen. */
const SCREEN_TRANSITION_MS = 600;

type InputNotice = Exclude<Notice, FinalOutcome | { status: 'opened' }>;

/** Presents the results of notification actions and quick actions. */
export function useNoticeHandler(clockActions: ClockActions, promptActions: PromptActions): void {
  const navigation = useNavigation<TabScreenProps<'Today'>['navigation']>();
  const isFocused = useIsFocused();
  const showOutcome = useOutcomeToast();
  const [pending, setPending] = useState<{ notice: InputNotice; delayMs: number } | null>(null);

  useNotices((notice) => {
    if ('message' in notice) {
      // A toast shows on any screen, so a form that covers the tabs can stay open.
      navigation.jumpTo('Today');
      showOutcome(notice);
      return;
    }
    navigation.popTo('Tabs', { screen: 'Today' });
    if (notice.status !== 'opened') {
      setPending({ notice, delayMs: isFocused ? 0 : SCREEN_TRANSITION_MS });
    }
  });

  const requestInput = useEffectEvent((notice: InputNotice): void => {
    setPending(null);
    switch (notice.status) {
      case 'needsTime':
        return promptActions.editTimes(notice.prompt);
      case 'needsSite':
        return clockActions.pickSiteAndClockIn();
      case 'alreadyRunning':
        return void clockActions.restartShift();
      default:
        return clockActions.presentEndOutcome(notice);
    }
  });

  useEffect(() => {
    if (!pending || !isFocused) return;
    const timer = setTimeout(() => requestInput(pending.notice), pending.delayMs);
    return () => clearTimeout(timer);
  }, [isFocused, pending]);
}
