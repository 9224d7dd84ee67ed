import { MAX_TEXT_LENGTH } from '../../core/limits';
import { includesName, isSameName, toggleName } from '../../core/recent-names';
import { Chip } from '../../ui/Chip';
import { ChipScroller } from '../../ui/ChipGroup';
import { Column } from '../../ui/Layout';
import { TextField, type TextFieldProps } from '../../ui/TextField';

interface NameFieldProps extends TextFieldProps {
  recentNames: string[];
  /** Makes a chip add or remove its name instead of replacing the text. */
  allowsMultiple?: boolean;
  onChangeText(text: string): void;
}

/** A text field for a place or people, with recent names as chips. */
export function NameField({ recentNames, allowsMultiple = false, ...fieldProps }: NameFieldProps) {
  const { value, onChangeText } = fieldProps;
  const isChosen = (name: string) =>
    allowsMultiple ? includesName(value, name) : isSameName(value, name);

  function toggleChip(name: string) {
    if (allowsMultiple) onChangeText(toggleName(value, name));
    else onChangeText(isChosen(name) ? '' : name);
  }

  return (
    <Column gap="xxs">
      <TextField
        autoCapitalize="words"
        autoCorrect={false}
        lengthLimit={MAX_TEXT_LENGTH}
        {...fieldProps}
      />
      {recentNames.length > 0 && (
        <ChipScroller>
          {recentNames.map((name) => (
            <Chip
              key={name}
              role="checkbox"
              label={name}
              isSelected={isChosen(name)}
              onPress={() => toggleChip(name)}
            />
          ))}
        </ChipScroller>
      )}
    </Column>
  );
}
