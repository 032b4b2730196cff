import { type ReactElement, useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { AppNavigation } from '@/app/navigation/app-navigation';
import { DoubleTapGuardProvider } from '@/components/ui/double-tap-guard';
import { useUnsavedAnnouncement } from '@/components/unsaved-notice';
import { useAppDispatch } from '@/hooks/use-store';
import { watchAppState } from '@/store/device/device-thunks';

import { CrashScreen } from './crash-screen';

/** Everything that needs the loaded store. */
export function RunningApp(): ReactElement {
  const dispatch = useAppDispatch();
  const [hasRecovered, setHasRecovered] = useState(false);

  useEffect(() => dispatch(watchAppState()), [dispatch]);
  useUnsavedAnnouncement();

  return (
    <ErrorBoundary FallbackComponent={CrashScreen} onReset={() => setHasRecovered(true)}>
      <DoubleTapGuardProvider>
        <AppNavigation ignoresLaunchLink={hasRecovered} />
      </DoubleTapGuardProvider>
    </ErrorBoundary>
  );
}
