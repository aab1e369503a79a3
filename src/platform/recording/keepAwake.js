import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const TAG = 'recording';

export const keepAwake = {
  setActive: (isActive) => (isActive ? activateKeepAwakeAsync(TAG) : deactivateKeepAwake(TAG)),
};
