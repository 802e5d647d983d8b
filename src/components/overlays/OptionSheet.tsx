import type { ReactElement } from 'react';

import { Sheet } from './Sheet';
import type { SheetProps } from './SheetModal';
import { ListGroup } from '../lists/ListGroup';
import { RadioRow, type RadioRowProps } from '../lists/RadioRow';

export interface SheetOption<Value> extends Omit<RadioRowProps, 'title' | 'selected' | 'onSelect'> {
  value: Value;
  label: string;
}

export interface OptionSheetProps<Value> extends SheetProps {
  options: readonly SheetOption<Value>[];
  value: Value | undefined;
  /** Followed by `onClose`. */
  onSelect: (value: Value) => void;
}

/** A sheet for choosing one option. Its children follow the list. */
export function OptionSheet<Value extends string | number | null>({
  options,
  value: selectedValue,
  onSelect,
  children,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  function selectValue(value: Value): void {
    onSelect(value);
    sheetProps.onClose();
  }

  return (
    <Sheet {...sheetProps}>
      <ListGroup>
        {options.map(({ value, label, ...rowProps }) => (
          <RadioRow
            key={String(value)}
            {...rowProps}
            title={label}
            selected={value === selectedValue}
            onSelect={() => selectValue(value)}
          />
        ))}
      </ListGroup>
      {children}
    </Sheet>
  );
}
