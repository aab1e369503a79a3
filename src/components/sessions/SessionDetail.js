import { usePlaybackLifecycle } from '../../hooks/sessions/usePlayback.js';
import { useSessionProgress } from '../../hooks/sessions/useSessionProgress.js';
import { NoSpeechView } from './NoSpeechView.js';
import { ProcessingView } from './ProcessingView.js';
import { ReadyView } from './ReadyView.js';

/** `atSec` and `shouldPlay` come from the link that opened the session. */
export function SessionDetail({ session, atSec, shouldPlay, view, onChangeView }) {
  const progress = useSessionProgress(session);
  usePlaybackLifecycle(session.id, { atSec, shouldPlay });
  if (progress.status === 'noSpeech') return <NoSpeechView session={session} progress={progress} />;
  if (progress.status !== 'ready') return <ProcessingView session={session} progress={progress} />;
  return (
    <ReadyView session={session} progress={progress} view={view} onChangeView={onChangeView} />
  );
}
