import { type ReactElement, useState } from 'react';

import { ListRow } from './ListRow';
import type { RowLabelProps } from './ListRowContent';
import { OptionSheet, type OptionSheetProps } from '../overlays/OptionSheet';

export type OptionRowProps<Value> = RowLabelProps &
  Pick<OptionSheetProps<Value>, 'options' | 'value' | 'onSelect'>;

/** A row that shows the selected option and opens a sheet to change it. */
export function OptionRow<Value extends string | number | null>({
  options,
  value,
  onSelect,
  ...labelProps
}: OptionRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <ListRow {...labelProps} value={selectedOption?.label} onPress={() => setIsOpen(true)} />
      <OptionSheet
        visible={isOpen}
        title={labelProps.title}
        options={options}
        value={value}
        onSelect={onSelect}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
