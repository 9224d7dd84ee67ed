import { Chip } from '../../ui/Chip';
import { Row } from '../../ui/Layout';
import { CycleField, type CycleFieldProps } from './CycleField';
import { CycleOffer } from './CycleOffer';
import { CueField, RecordTextField } from './RecordTextField';

export function LessonFields(props: CycleFieldProps) {
  const { form, type, cycleOffer } = props;
  const { missed } = form.values;
  return (
    <>
      {cycleOffer.isOpen ? (
        <CycleOffer offer={cycleOffer} onCreated={(cycleId) => form.setValue('cycleId', cycleId)} />
      ) : (
        <CycleField {...props} />
      )}
      <RecordTextField
        form={form}
        name="coaching"
        label="Coaching"
        placeholder="What your coach said"
        multiline
      />
      <RecordTextField
        form={form}
        name="feeling"
        label="Feeling"
        placeholder="What clicked, and what did not"
        multiline
      />
      <CueField form={form} />
      {type === 'lesson' && (
        <Row>
          <Chip
            role="checkbox"
            icon={missed ? 'checkbox' : 'square'}
            label="Missed, still counted"
            isSelected={missed}
            onPress={() => form.setValue('missed', !missed)}
          />
        </Row>
      )}
    </>
  );
}
