import { StyleSheet } from 'react-native';

import { isBlank } from '../../core/text';
import { matchColumns, type ColumnMapping } from '../../spreadsheet/column-mapping';
import type { Field } from '../../spreadsheet/fields';
import { formatExcerpt, type Sheet } from '../../spreadsheet/sheet';
import { Button } from '../../ui/Button';
import { DividedCard } from '../../ui/Card';
import { ChipGroup } from '../../ui/ChipGroup';
import { useDialog } from '../../ui/DialogProvider';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/Layout';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { getOptionLabel, listFieldOptions, type FieldOption } from './field-options';

const EXAMPLE_SEARCH_ROW_COUNT = 100;

interface ColumnListProps {
  sheet: Sheet;
  mapping: ColumnMapping;
  onAssign(columnIndex: number, field: Field | undefined): void;
}

export function ColumnList(props: ColumnListProps) {
  return (
    <Section title="Columns">
      <Text color="muted">Tap a column to change what it holds.</Text>
      <DividedCard>
        {props.sheet.headers.map((_, columnIndex) => (
          <ColumnRow key={columnIndex} columnIndex={columnIndex} {...props} />
        ))}
      </DividedCard>
    </Section>
  );
}

function ColumnRow({
  sheet,
  mapping,
  onAssign,
  columnIndex,
}: ColumnListProps & { columnIndex: number }) {
  const dialog = useDialog();
  const header = formatExcerpt(sheet.headers[columnIndex] ?? '');
  const option = mapping[columnIndex] ?? 'unused';
  const exampleCell = sheet.rows
    .slice(0, EXAMPLE_SEARCH_ROW_COUNT)
    .map((row) => row.cells[columnIndex] ?? '')
    .find((cell) => !isBlank(cell));

  async function chooseField() {
    const options = listFieldOptions(matchColumns(sheet.headers)[columnIndex] ?? 'unused');
    const choice = await dialog.open<FieldOption>({
      title: `What is in “${header}”?`,
      renderBody: (close) => (
        <>
          <ChipGroup<FieldOption> label="Field" options={options} value={option} onChange={close} />
          <Button label="Cancel" variant="secondary" onPress={close} />
        </>
      ),
    });
    if (choice && choice !== option)
      onAssign(columnIndex, choice === 'unused' ? undefined : choice);
  }

  return (
    <Touchable
      aria-label={`${header} column: ${getOptionLabel(option)}`}
      onPress={chooseField}
      style={styles.row}
    >
      <Row gap="xs">
        <Column fill gap="none">
          <Text variant="label">{header}</Text>
          {exampleCell && (
            <Text variant="metadata" color="muted" numberOfLines={1}>
              {formatExcerpt(exampleCell)}
            </Text>
          )}
        </Column>
        <Column fill>
          <Text variant="label" align="right" color={option === 'unused' ? 'muted' : 'success'}>
            {getOptionLabel(option)}
          </Text>
        </Column>
        <Icon name="chevron-forward" color="muted" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { justifyContent: 'center' } });
