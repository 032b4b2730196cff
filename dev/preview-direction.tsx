import { type ReactElement, type ReactNode, useLayoutEffect, useSyncExternalStore } from 'react';
import { View } from 'react-native';
import { getTextDirection } from '@/lib/text/language';
import type { AppStore } from '@/store/create-app-store';
import { selectSettings } from '@/store/settings/settings-slice';

// A phone swaps the `left` and `right` text alignments in a right-to-left layout, and neither outlines a focused
// field nor clips its glyphs to the line box. These rules make the browser agree.
const PHONE_PARITY_CSS = `
  [dir='rtl'] [style*='text-align: left']:not(input, textarea) { text-align: right !important; }
  [dir='rtl'] [style*='text-align: right']:not(input, textarea) { text-align: left !important; }
  input, textarea { outline: none; line-height: 1.6 !important; }
  input::placeholder { line-height: 1.6; overflow: visible !important; }
`;

/** react-native-web takes its layout direction from the `dir` attribute, not from the `direction` style. */
export function PreviewDirection({
  store,
  children,
}: {
  store: AppStore;
  children: ReactNode;
}): ReactElement {
  const lang = useSyncExternalStore(store.subscribe, () => selectSettings(store.getState()).lang);
  const dir = getTextDirection(lang);

  useLayoutEffect(() => {
    Object.assign(document.documentElement, { lang, dir });
  }, [lang, dir]);

  return (
    <View style={{ flex: 1 }} {...{ dir }}>
      <style>{PHONE_PARITY_CSS}</style>
      {children}
    </View>
  );
}
