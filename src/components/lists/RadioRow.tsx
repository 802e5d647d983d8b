import type { ReactElement, ReactNode } from 'react';

import { playHaptic } from '../haptics';
import { Icon } from '../Icon';
import { ListRowContent, type RowLabelProps } from './ListRowContent';
import { PressableRow } from './PressableRow';

export interface RadioRowProps extends RowLabelProps {
  selected: boolean;
  onSelect: () => void;
  trailing?: ReactNode;
  disabled?: boolean;
}

export function RadioRow({
  selected,
  onSelect,
  trailing,
  disabled,
  ...labelProps
}: RadioRowProps): ReactElement {
  function selectRow(): void {
    void playHaptic('selection');
    onSelect();
  }

  return (
    <PressableRow role="radio" aria-checked={selected} disabled={disabled} onPress={selectRow}>
      <ListRowContent
        {...labelProps}
        detail={trailing}
        accessory={
          <Icon
            name={selected ? 'checkmark-circle' : 'ellipse-outline'}
            tone={selected ? 'primary' : 'secondary'}
            size={26}
          />
        }
      />
    </PressableRow>
  );
}
