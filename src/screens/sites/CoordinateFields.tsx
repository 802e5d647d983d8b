import { type ReactElement, useImperativeHandle, useRef, useState } from 'react';
import { Platform, type TextInput } from 'react-native';

import { Columns, FieldError, TextField } from '@/components';
import {
  type Axis,
  AXIS_NAMES,
  formatCoordinates,
  parseCoordinateInput,
} from '@/domain/siteCoordinates';
import { isPinEmpty } from '@/domain/siteForm';
import { useLocalization } from '@/locales/LocalizationContext';

import { useFormatSiteError } from './siteForm';
import type { PinField } from './usePinField';

// The numeric and decimal keypads of iOS have no minus sign.
const SIGNED_KEYBOARD_TYPE = Platform.OS === 'android' ? 'numeric' : 'numbers-and-punctuation';

export function CoordinateFields({
  texts,
  errors,
  isRejected,
  registerFocusTarget,
  setTexts,
  normalizeTexts,
}: PinField): ReactElement {
  const { t } = useLocalization();
  const formatError = useFormatSiteError();
  const latRef = useRef<TextInput>(null);
  const lngRef = useRef<TextInput>(null);
  const [editedAxis, setEditedAxis] = useState<Axis | null>(null);
  const textErrors = isPinEmpty(texts) ? [] : errors;
  // Until a save is refused, text that is still being typed or not yet typed is no error.
  const visibleErrors = textErrors.filter(
    ({ axis, code }) => isRejected || (axis !== editedAxis && code !== 'coordinateMissing'),
  );

  useImperativeHandle(registerFocusTarget, () => ({
    focus() {
      const [firstError] = textErrors;
      if (firstError) (firstError.axis === 'lat' ? latRef : lngRef).current?.focus();
    },
  }));

  function changeText(axis: Axis, text: string): void {
    const input = parseCoordinateInput(text, axis);
    // A typed pair is split on blur instead, because "45.5, -1" is already a valid pair.
    const isPaste = text.length > texts[axis].length + 1;
    setEditedAxis(isPaste ? null : axis);
    if (isPaste && input.kind === 'pair') setTexts(formatCoordinates(input.coordinates));
    else setTexts({ ...texts, [axis]: text });
  }

  function finishEditing(): void {
    setEditedAxis(null);
    normalizeTexts();
  }

  return (
    <>
      <Columns minColumnWidth={120}>
        {AXIS_NAMES.map((axis) => (
          <TextField
            key={axis}
            ref={axis === 'lat' ? latRef : lngRef}
            label={t(`sites.editor.${axis}`)}
            value={texts[axis]}
            invalid={visibleErrors.some((error) => error.axis === axis)}
            onChangeText={(text) => changeText(axis, text)}
            onBlur={finishEditing}
            keyboardType={SIGNED_KEYBOARD_TYPE}
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="done"
            selectTextOnFocus
          />
        ))}
      </Columns>
      {visibleErrors.map(({ axis, code }) => (
        <FieldError key={axis} message={formatError(code)} />
      ))}
    </>
  );
}
