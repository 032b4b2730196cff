import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';

import { useAsyncResult } from '@/hooks/use-async-result';

import { FONT_ASSETS } from './font-assets';
import { StorageErrorScreen } from './storage-error-screen';

type StartupGateProps = { loadStore(): Promise<void>; children: ReactNode };

/** Holds the splash screen until the fonts and the stored records have loaded. */
export function StartupGate({ loadStore, children }: StartupGateProps): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const { result, reload } = useAsyncResult(loadStore);
  const isSettled = (areFontsLoaded || fontError !== null) && result.status !== 'loading';

  useEffect(() => {
    if (isSettled) hideSplashScreen();
  }, [isSettled]);

  if (!isSettled) return null;
  return result.status === 'failed' ? <StorageErrorScreen onRetry={reload} /> : children;
}
