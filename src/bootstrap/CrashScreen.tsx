import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { ThemeProvider } from '../theme/ThemeProvider';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { useServices } from './services';

/** Replaces the root layout after a render error, so only `Services` is available here. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const { crashReporter } = useServices();

  useEffect(() => {
    SplashScreen.hide();
    crashReporter.reportError(error);
  }, [crashReporter, error]);

  return (
    <ThemeProvider appearance="system">
      <Screen title="Courtjot">
        <EmptyState
          icon="alert-circle"
          color="danger"
          title="Something went wrong"
          message="Your saved records are still on this phone."
        >
          <Button label="Try again" onPress={retry} />
        </EmptyState>
      </Screen>
    </ThemeProvider>
  );
}
