import type { AppStateService } from '@/services/app-state/app-state';
import type { HapticEvent, Haptics } from '@/services/haptics/haptics';
import type { KeepAwake } from '@/services/keep-awake/keep-awake';
import type { Links } from '@/services/links/links';
import type { ScreenReader } from '@/services/screen-reader/screen-reader';
import type { SystemSettings, TimeSettings } from '@/services/system-settings/system-settings';

import { createEmitter } from './create-emitter';

export function createFakeHaptics(): Haptics & { events: HapticEvent[] } {
  const events: HapticEvent[] = [];
  return { events, trigger: (event) => void events.push(event) };
}

export function createFakeKeepAwake(): KeepAwake & { activeTags: Set<string> } {
  const activeTags = new Set<string>();
  return {
    activeTags,
    activate: (tag) => void activeTags.add(tag),
    deactivate: (tag) => void activeTags.delete(tag),
  };
}

export function createFakeScreenReader(): ScreenReader & { announcements: string[] } {
  const announcements: string[] = [];
  return { announcements, announce: (message) => void announcements.push(message) };
}

export function createFakeAppState(): AppStateService & { setInForeground(value: boolean): void } {
  const { subscribe, emit } = createEmitter<boolean>();
  let isInForeground = true;
  return {
    subscribe,
    isInForeground: () => isInForeground,
    setInForeground(value) {
      isInForeground = value;
      emit(value);
    },
  };
}

export function createFakeLinks(launchUrl: string | null): Links & { openUrl(url: string): void } {
  const { subscribe, emit } = createEmitter<string>();
  return { subscribe, openUrl: emit, getLaunchUrl: async () => launchUrl };
}

export function createFakeSystemSettings(
  timeSettings: TimeSettings,
): SystemSettings & { timeSettings: TimeSettings; openCount: number } {
  return {
    timeSettings,
    openCount: 0,
    getTimeSettings() {
      return this.timeSettings;
    },
    open() {
      this.openCount += 1;
    },
  };
}
