import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { formatLongDate } from '../../core/format';
import { TAB_BAR_CLEARANCE } from '../../navigation/TabBar';
import { createStylesHook } from '../../theme/theme';
import { RADIUS, SIZE, SPACING } from '../../theme/tokens';
import { Icon } from '../../ui/Icon';
import { Sheet } from '../../ui/Sheet';
import { Touchable } from '../../ui/Touchable';
import { TypeChooser } from './TypeChooser';
import type { TypeChooserState } from './use-type-chooser';

/** The floating "+" and the type chooser that it opens. */
export function AddRecordButton({ chooser }: { chooser: TypeChooserState }) {
  const styles = useStyles();
  const bottom = useSafeAreaInsets().bottom + TAB_BAR_CLEARANCE + SPACING.sm;
  return (
    <>
      <Touchable aria-label="Add record" onPress={chooser.open} style={[styles.button, { bottom }]}>
        <Icon name="add" size="xl" color="onAction" />
      </Touchable>
      {chooser.isOpen && (
        <Sheet title="New record" subtitle={formatLongDate(chooser.date)} onClose={chooser.close}>
          <TypeChooser onChoose={chooser.openForm} />
        </Sheet>
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    position: 'absolute',
    right: SPACING.md,
    width: SIZE.addButton,
    height: SIZE.addButton,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.action,
    borderRadius: RADIUS.pill,
  },
}));
