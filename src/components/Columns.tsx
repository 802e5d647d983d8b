import { Children, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Row } from './Row';

export interface ColumnsProps {
  children: ReactNode;
  /** The width, at the default text size, below which columns wrap. */
  minColumnWidth?: number;
}

/** Equal-width columns for tiles or buttons. They stack when large text leaves too little room. */
export function Columns({ children, minColumnWidth = 128 }: ColumnsProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const columnStyle = { flexGrow: 1, flexShrink: 1, flexBasis: minColumnWidth * fontScale };
  return (
    <Row wrap gap="md" align="stretch">
      {Children.map(children, (child) => (child ? <View style={columnStyle}>{child}</View> : null))}
    </Row>
  );
}
