import { useRouter } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../useServices.js';

/** Opens sign-in when the server refuses the session. It waits until a recording has ended. */
export function useSignInRedirect() {
  const router = useRouter();
  const { account, recording } = useServices();
  const isSignInRequired = useStore(account.store, (state) => state.isSignInRequired);
  const isRecording = useStore(recording.store, (state) => state.status !== 'idle');
  useEffect(() => {
    if (isSignInRequired && !isRecording) router.push('/sign-in');
  }, [isSignInRequired, isRecording, router]);
}
