import { useMemo } from 'react';
import { useTranscript } from '../../hooks/sessions/useTranscript.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useServices } from '../../hooks/useServices.js';
import { Highlights } from './Highlights.js';
import { SessionOverview } from './SessionOverview.js';
import { SessionScreen } from './SessionScreen.js';
import { TranscriptView } from './TranscriptView.js';

/** `view` is `highlights` or `transcript`. */
export function ReadyView({ session, progress, view, onChangeView }) {
  const { playback } = useServices();
  const transcript = useTranscript(session.id);
  const allMoments = useRecords('keyMoments');
  const moments = useMemo(
    () =>
      allMoments
        ?.filter(({ sessionId }) => sessionId === session.id)
        .sort((a, b) => a.startSec - b.startSec),
    [allMoments, session.id],
  );

  function openOffset(offsetSec) {
    playback.play(session.id, offsetSec);
    if (!progress.hasAudio) onChangeView('transcript');
  }

  const overview = (
    <SessionOverview
      session={session}
      progress={progress}
      view={view}
      onChangeView={onChangeView}
    />
  );
  if (view === 'transcript') {
    return (
      <TranscriptView
        session={session}
        progress={progress}
        transcript={transcript}
        moments={moments}
        onShowHighlights={() => onChangeView('highlights')}
      >
        {overview}
      </TranscriptView>
    );
  }
  return (
    <SessionScreen session={session} progress={progress} segments={transcript.segments}>
      {overview}
      <Highlights
        sessionId={session.id}
        moments={moments}
        hasAudio={progress.hasAudio}
        onOpenOffset={openOffset}
      />
    </SessionScreen>
  );
}
