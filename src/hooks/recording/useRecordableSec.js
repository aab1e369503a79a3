import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useServices } from '../useServices.js';

/** Returns how long the free disk space lasts. It is read again when the screen regains focus. */
export function useRecordableSec() {
  const { recording } = useServices();
  const [recordableSec, setRecordableSec] = useState(recording.getRecordableSec);
  useFocusEffect(useCallback(() => setRecordableSec(recording.getRecordableSec()), [recording]));
  return recordableSec;
}
