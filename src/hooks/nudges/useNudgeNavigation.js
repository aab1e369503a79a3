import { useRouter } from 'expo-router';
import { useEffect } from 'react';
import { useServices } from '../useServices.js';

/** Opens the subject of a tapped nudge. */
export function useNudgeNavigation() {
  const router = useRouter();
  const { nudgeSender } = useServices();
  useEffect(() => nudgeSender.subscribeToOpens((url) => router.push(url)), [nudgeSender, router]);
}
