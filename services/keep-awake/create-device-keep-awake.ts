import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwake } from './keep-awake';

export function createDeviceKeepAwake(): KeepAwake {
  return {
    activate: (tag) => void activateKeepAwakeAsync(tag),
    deactivate: (tag) => void deactivateKeepAwake(tag),
  };
}
