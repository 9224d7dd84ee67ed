import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable } from '../../ui/Touchable';

interface RadioOptionProps {
  /** The accessible name. */
  label: string;
  isSelected: boolean;
  onSelect(): void;
  children: ReactNode;
}

/** One of the equal-width cells in a row of the tool panel. */
export function RadioOption({ label, isSelected, onSelect, children }: RadioOptionProps) {
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onSelect}
      style={styles.option}
    >
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
