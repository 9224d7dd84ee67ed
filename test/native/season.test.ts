import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { createMemoryDevice } from '../support/memory-device';
import { SEASON_JOURNAL } from '../support/season-journal';
import { ACCOUNT, launchSignedIn, pressButton } from './support/production-app';

test('Season leads from Home to the notes on an opponent', async () => {
  const store = await createMemoryDevice().openStore({ uid: ACCOUNT.uid, storage: AsyncStorage });
  await store.replaceJournal(async () => SEASON_JOURNAL);
  await launchSignedIn();

  await pressButton(/View season/);
  await pressButton(/Ana Lee/);

  expect(screen.getByText('Her backhand breaks down under height.')).toBeOnTheScreen();
  expect(screen.getByText('Against Ana Lee')).toBeOnTheScreen();
});
