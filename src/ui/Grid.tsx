import { Children, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { COMPACT_FONT_SCALE } from '../theme/tokens';
import { Row } from './Layout';

/** Two equal columns, or one under large system text. */
export function Grid({ children }: { children: ReactNode }) {
  const { fontScale } = useWindowDimensions();
  const flexBasis = fontScale > COMPACT_FONT_SCALE ? '100%' : '40%';
  return (
    <Row wrap align="stretch">
      {Children.map(
        children,
        (child) => child && <View style={{ flexGrow: 1, flexBasis }}>{child}</View>,
      )}
    </Row>
  );
}
