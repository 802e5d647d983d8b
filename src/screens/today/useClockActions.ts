import { useConfirm } from '@/components';
import type { Timestamp } from '@/domain/dates';
import { DEFAULT_SHIFT_MS } from '@/domain/detection/constants';
import type { TimeEntry } from '@/domain/entry';
import type { EndShiftOutcome } from '@/domain/shiftOutcome';
import type { Site } from '@/domain/site';
import { useProGate } from '@/hooks/pro';
import {
  useChangeShiftSite,
  useCorrectStart,
  useDiscardShift,
  useEndBreak,
  useEndShift,
  useStartBreak,
  useStartShift,
  useSwitchSite,
} from '@/hooks/shifts';
import { useClockLocalization } from '@/hooks/today';

import type { TimeRequest } from './TimeEditorSheet';
import { useOutcomeToast } from './useOutcomeToast';
import type { SitePickerSheetProps } from '../sites/SitePickerSheet';

export type SiteRequest = Omit<SitePickerSheetProps, 'visible' | 'onClose'>;

interface SheetOpeners {
  requestSite: (request: SiteRequest) => void;
  requestTime: (request: TimeRequest) => void;
}

export interface ClockActions {
  clockIn: (site: Site | null) => void;
  /** Opens the site picker and clocks in at the selection. */
  pickSiteAndClockIn: () => void;
  clockOut: () => void;
  /** Asks for the end of `entry`, which must be older than `DEFAULT_SHIFT_MS`. */
  clockOutEarlier: (entry: TimeEntry) => void;
  /** Asks to end the running entry, then for the site of the next one. */
  restartShift: () => Promise<void>;
  /** Reports a clock-out, or asks what is needed to complete it. */
  presentEndOutcome: (outcome: EndShiftOutcome) => void;
  switchSite: (entry: TimeEntry) => void;
  correctSite: (entry: TimeEntry) => void;
  correctStart: (entry: TimeEntry) => void;
  startBreak: () => void;
  endBreak: () => void;
}

/** The manual clock actions, each with the sheets and the toast that follow it. */
export function useClockActions({ requestSite, requestTime }: SheetOpeners): ClockActions {
  const { t, formatClockTime } = useClockLocalization();
  const { runWithPro } = useProGate();
  const confirm = useConfirm();
  const showOutcome = useOutcomeToast();
  const withToast = { onSuccess: showOutcome };
  const mutations = {
    start: useStartShift(),
    end: useEndShift(),
    endAt: useEndShift({ showsErrorInline: true }),
    switch: useSwitchSite(),
    switchAt: useSwitchSite({ showsErrorInline: true }),
    correctStart: useCorrectStart({ showsErrorInline: true }),
    correctSite: useChangeShiftSite(),
    discard: useDiscardShift(),
    startBreak: useStartBreak(),
    endBreak: useEndBreak(),
  };

  function clockIn(site: Site | null): void {
    mutations.start.mutate({ siteId: site?.id ?? null }, withToast);
  }

  function pickSiteAndClockIn(): void {
    requestSite({ title: t('today.sitePicker.clockIn'), nullOption: 'noSite', onSelect: clockIn });
  }

  async function offerDiscard(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('today.discard.title'),
      message: t('today.discard.message'),
      confirmLabel: t('today.discard.confirm'),
      cancelLabel: t('today.keepWorking'),
      destructive: true,
    });
    if (isConfirmed) mutations.discard.mutate(undefined, withToast);
  }

  /** `repeatAction` runs the action that gave `outcome` again, with the end that the user chose. */
  function presentEndOutcome(
    outcome: EndShiftOutcome,
    repeatAction = (end?: Timestamp): Promise<EndShiftOutcome> =>
      mutations.endAt.mutateAsync({ end }),
  ): void {
    if (outcome.status === 'saved') return showOutcome(outcome);
    if (outcome.status === 'tooShort') return void offerDiscard();
    requestTime({
      title: t('today.prompts.unknownEnd.title'),
      message: t('today.timeEditor.overdue'),
      tone: 'danger',
      fields: [{ name: 'end', label: t('today.timeEditor.fields.end'), at: outcome.suggestedEnd }],
      getSubmitLabel: ({ end = outcome.suggestedEnd }) =>
        t('today.prompts.clockOutAt', { time: formatClockTime(end) }),
      onSubmit: async ({ end }) => presentEndOutcome(await repeatAction(end)),
    });
  }

  async function restartShift(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('today.alreadyRunning.title'),
      message: t('today.alreadyRunning.message'),
      confirmLabel: t('today.running.clockOut'),
      cancelLabel: t('today.keepWorking'),
      destructive: true,
    });
    if (!isConfirmed) return;
    const onSuccess = (outcome: EndShiftOutcome): void => {
      presentEndOutcome(outcome);
      if (outcome.status === 'saved') pickSiteAndClockIn();
    };
    mutations.end.mutate({}, { onSuccess });
  }

  function switchToSite(site: Site | null): void {
    const siteId = site?.id ?? null;
    const onSuccess = (outcome: EndShiftOutcome): void =>
      presentEndOutcome(outcome, (end) => mutations.switchAt.mutateAsync({ siteId, end }));
    mutations.switch.mutate({ siteId }, { onSuccess });
  }

  function switchSite({ siteId }: TimeEntry): void {
    requestSite({
      title: t('today.sitePicker.switch'),
      ...(siteId === null ? {} : { excludedSiteId: siteId, nullOption: 'noSite' }),
      onSelect: switchToSite,
    });
  }

  function correctSite({ siteId }: TimeEntry): void {
    requestSite({
      title: t('today.sitePicker.correct'),
      selectedSiteId: siteId,
      nullOption: 'noSite',
      onSelect: (site) => {
        const choice = { siteId: site?.id ?? null };
        if (choice.siteId !== siteId) mutations.correctSite.mutate(choice, withToast);
      },
    });
  }

  function correctStart(entry: TimeEntry): void {
    requestTime({
      title: t('today.timeEditor.startTitle'),
      tone: 'primary',
      fields: [{ name: 'start', label: t('today.timeEditor.fields.start'), at: entry.start }],
      getSubmitLabel: ({ start = entry.start }) =>
        t('today.timeEditor.startAt', { time: formatClockTime(start) }),
      onSubmit: async ({ start = entry.start }) =>
        showOutcome(await mutations.correctStart.mutateAsync({ start })),
    });
  }

  return {
    clockIn,
    pickSiteAndClockIn,
    clockOut: () =>
      mutations.end.mutate({}, { onSuccess: (outcome) => presentEndOutcome(outcome) }),
    clockOutEarlier: ({ start }) =>
      presentEndOutcome({ status: 'needsEndTime', suggestedEnd: start + DEFAULT_SHIFT_MS }),
    restartShift,
    presentEndOutcome,
    switchSite,
    correctSite,
    correctStart,
    startBreak: () => runWithPro(() => mutations.startBreak.mutate(undefined, withToast)),
    endBreak: () => mutations.endBreak.mutate(undefined, withToast),
  };
}
