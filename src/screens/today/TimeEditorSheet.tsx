import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, playHaptic, Sheet, Text } from '@/components';
import type { Timestamp } from '@/domain/dates';
import type { PromptTimeField, PromptTimes } from '@/domain/detection/prompt';
import { getErrorMessage } from '@/locales/errorMessage';
import { useLocalization } from '@/locales/LocalizationContext';
import { spacing, type Tone } from '@/theme';

import { TimeStepperField } from './TimeStepperField';

export interface TimeRequestField {
  name: PromptTimeField;
  label: string;
  /** The initial value. */
  at: Timestamp;
}

export interface TimeRequest {
  title: string;
  message?: string;
  tone: Tone;
  fields: TimeRequestField[];
  getSubmitLabel: (times: PromptTimes) => string;
  /** Receives a value for each of `fields`. If it rejects, the sheet stays open and shows why. */
  onSubmit: (times: PromptTimes) => Promise<void>;
}

interface Draft {
  request: TimeRequest;
  times: PromptTimes;
  /** The field that was edited last. The initial times are valid, so `error` belongs beside it. */
  activeField: PromptTimeField | undefined;
  error?: string;
  isSubmitting?: boolean;
}

interface TimeEditorSheetProps {
  request: TimeRequest;
  visible: boolean;
  onClose: () => void;
}

function createDraft(request: TimeRequest): Draft {
  const times = Object.fromEntries(request.fields.map(({ name, at }) => [name, at]));
  return { request, times, activeField: request.fields[0]?.name };
}

export function TimeEditorSheet({ request, visible, onClose }: TimeEditorSheetProps): ReactElement {
  const localization = useLocalization();
  const [draft, setDraft] = useState(() => createDraft(request));
  if (draft.request !== request) setDraft(createDraft(request));

  async function submitTimes(): Promise<void> {
    setDraft({ ...draft, error: undefined, isSubmitting: true });
    try {
      await request.onSubmit(draft.times);
      onClose();
    } catch (error) {
      void playHaptic('error');
      setDraft({ ...draft, error: getErrorMessage(error, localization) });
    }
  }

  function changeTime(name: PromptTimeField, at: Timestamp): void {
    setDraft({ request, times: { ...draft.times, [name]: at }, activeField: name });
  }

  const footer = (
    <Button
      size="large"
      tone={request.tone}
      label={request.getSubmitLabel(draft.times)}
      loading={draft.isSubmitting}
      onPress={() => void submitTimes()}
    />
  );
  return (
    <Sheet visible={visible} title={request.title} footer={footer} onClose={onClose}>
      {request.message ? (
        <Text tone="secondary" style={styles.message}>
          {request.message}
        </Text>
      ) : null}
      {request.fields.map(({ name, label, at }) => (
        <TimeStepperField
          key={name}
          label={label}
          value={draft.times[name] ?? at}
          error={name === draft.activeField ? draft.error : undefined}
          onChange={(value) => changeTime(name, value)}
        />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: spacing.xs },
});
