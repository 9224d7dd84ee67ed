import { useEffect, useState } from 'react';

import { getToday } from '../../core/dates';
import { goBack } from '../../navigation/go-back';
import { useDiscardGuard } from '../../navigation/use-discard-guard';
import { Button } from '../../ui/Button';
import { FormScreen } from '../../ui/FormScreen';
import { NewCycleFields } from './NewCycleFields';
import { useNewCycleForm } from './use-new-cycle-form';

export function NewCycleScreen() {
  const { form, createCycle } = useNewCycleForm(getToday());
  const [createdId, setCreatedId] = useState<string>();

  useDiscardGuard(form.dirty && !createdId);

  // In an effect, so that the guard is off before the navigation starts.
  useEffect(() => {
    if (createdId) goBack();
  }, [createdId]);

  return (
    <FormScreen
      title="New cycle"
      subtitle="Count the lessons in your pack"
      onBack={goBack}
      footer={
        <Button
          label="Create cycle"
          isBusy={form.isSubmitting}
          onPress={() => createCycle().then(setCreatedId)}
        />
      }
    >
      <NewCycleFields form={form} />
    </FormScreen>
  );
}
