import { useEffect, useState } from 'react';

import { DURATION_MS } from '../../theme/tokens';
import { LoadingState } from '../../ui/EmptyState';
import { ScreenFrame } from '../../ui/Screen';

/** Blank at first, so that a quick load does not flash a spinner. */
export function JournalLoadingState() {
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), DURATION_MS.slow);
    return () => clearTimeout(timer);
  }, []);

  return isSlow && <LoadingState label="Opening your journal" />;
}

export function LoadingScreen() {
  return (
    <ScreenFrame>
      <JournalLoadingState />
    </ScreenFrame>
  );
}
