import { Redirect } from 'expo-router';
import { useState } from 'react';
import { ConsentView } from '../../src/components/recording/ConsentView.js';
import { RecordingView } from '../../src/components/recording/RecordingView.js';
import { useRecordingState } from '../../src/hooks/recording/useRecordingState.js';
import { ScreenNoticeContext } from '../../src/hooks/useScreenNotice.js';

export default function RecordScreen() {
  const state = useRecordingState();
  // The ID outlives the recording, which can also end without Stop, as at the time limit.
  const [shownSessionId, setShownSessionId] = useState(state.sessionId);
  if (state.sessionId !== null && state.sessionId !== shownSessionId) {
    setShownSessionId(state.sessionId);
  }

  if (state.status === 'idle') {
    return shownSessionId === null ? (
      <ConsentView />
    ) : (
      <Redirect href={`/session/${shownSessionId}`} />
    );
  }
  return (
    <ScreenNoticeContext value={null}>
      <RecordingView state={state} />
    </ScreenNoticeContext>
  );
}
