import type { ReactElement, ReactNode } from 'react';

import { playHaptic } from '../haptics';
import { Icon } from '../Icon';
import { ListRowContent, type RowLabelProps } from './ListRowContent';
import { PressableRow } from './PressableRow';

export interface CheckboxRowProps extends RowLabelProps {
  checked: boolean;
  onChange: (checked: boolean) => void;
  trailing?: ReactNode;
  disabled?: boolean;
}

export function CheckboxRow({
  checked,
  onChange,
  trailing,
  disabled,
  ...labelProps
}: CheckboxRowProps): ReactElement {
  function toggleChecked(): void {
    void playHaptic('selection');
    onChange(!checked);
  }

  return (
    <PressableRow
      role="checkbox"
      aria-checked={checked}
      disabled={disabled}
      onPress={toggleChecked}
    >
      <ListRowContent
        {...labelProps}
        detail={trailing}
        accessory={
          <Icon
            name={checked ? 'checkbox' : 'square-outline'}
            tone={checked ? 'primary' : 'secondary'}
            size={26}
          />
        }
      />
    </PressableRow>
  );
}
