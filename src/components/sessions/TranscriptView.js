import { useRouter } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlayback } from '../../hooks/sessions/usePlayback.js';
import { useTranscriptScroll } from '../../hooks/sessions/useTranscriptScroll.js';
import { useAction } from '../../hooks/useAction.js';
import { useFeedback } from '../../hooks/useFeedback.js';
import { useServices } from '../../hooks/useServices.js';
import { findSegmentIndex } from '../../services/sessions/segments.js';
import { IconButton } from '../ui/index.js';
import { SessionScreen } from './SessionScreen.js';
import { TranscriptLine } from './TranscriptLine.js';
import { TranscriptStatus } from './TranscriptStatus.js';

const NO_SEGMENTS = [];

export function TranscriptView({
  session,
  progress,
  transcript,
  moments,
  onShowHighlights,
  children,
}) {
  const { t } = useTranslation();
  const router = useRouter();
  const { sessions, playback } = useServices();
  const { showToast } = useFeedback();
  const segments = transcript.segments ?? NO_SEGMENTS;
  const activeIndex = usePlayback(session.id, ({ positionSec, isPlaying }) =>
    isPlaying || positionSec > 0 ? findSegmentIndex(segments, positionSec) : -1,
  );
  const { isFollowing, resumeFollowing, listProps } = useTranscriptScroll(activeIndex);
  const momentsByIndex = useMemo(
    () => new Map(moments?.map((moment) => [findSegmentIndex(segments, moment.startSec), moment])),
    [moments, segments],
  );
  const editMoment = ({ id }) => router.push(`/edit-moment?id=${id}`);

  const [bookmarkLine] = useAction(async (index) => {
    if (momentsByIndex.has(index)) return editMoment(momentsByIndex.get(index));
    const moment = await sessions.createKeyMoment(session, segments[index]);
    const action = { label: t('common.edit'), onPress: () => editMoment(moment) };
    showToast({ message: t('sessions.moments.saved'), action });
  });

  function playLine({ startSec }) {
    playback.play(session.id, startSec);
    resumeFollowing();
  }

  const headerAction = (
    <>
      {!isFollowing && activeIndex >= 0 && (
        <IconButton
          icon="locate-outline"
          label={t('sessions.transcript.follow')}
          onPress={resumeFollowing}
        />
      )}
      <IconButton
        icon="sparkles-outline"
        label={t('sessions.transcript.showHighlights')}
        onPress={onShowHighlights}
      />
    </>
  );

  return (
    <SessionScreen
      session={session}
      progress={progress}
      segments={segments}
      headerAction={headerAction}
      data={segments}
      keyExtractor={(_, index) => String(index)}
      ItemSeparatorComponent={null}
      renderItem={({ item, index }) => (
        <TranscriptLine
          segment={item}
          isActive={index === activeIndex}
          isKeyMoment={momentsByIndex.has(index)}
          hasAudio={progress.hasAudio}
          onPress={() => playLine(item)}
          onBookmark={() => bookmarkLine(index)}
        />
      )}
      {...listProps}
    >
      {children}
      <TranscriptStatus session={session} transcript={transcript} />
    </SessionScreen>
  );
}
