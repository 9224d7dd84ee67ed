import { router } from 'expo-router';

import { goBack } from '../../navigation/go-back';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';

export function NotFoundScreen({ subject }: { subject?: 'record' | 'cycle' }) {
  return (
    <Screen title="Not found" onBack={goBack}>
      <EmptyState
        icon="compass"
        title={subject ? `This ${subject} is not in your journal` : 'This link leads nowhere'}
        message={
          subject
            ? 'It was deleted, or belongs to another account.'
            : 'Check the link, or start again from Home.'
        }
      >
        <Button label="Go to Home" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
