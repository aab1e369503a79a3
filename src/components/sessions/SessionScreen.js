import { useState } from 'react';
import { useSessionRefresh } from '../../hooks/sessions/useSessionRefresh.js';
import { useSessionTitles } from '../../hooks/sessions/useSessionTitles.js';
import { ListScreen, ScreenHeader } from '../ui/index.js';
import { PlayerBar } from './PlayerBar.js';
import { SessionHeading } from './SessionHeading.js';
import { SessionMenuButton } from './SessionMenuButton.js';

const NO_ITEMS = [];

/** Past this scroll offset the heading is out of view, and the header takes its title. */
const HEADING_HEIGHT = 60;

/**
 * The frame of every state of a session: header, heading and player around one virtualized list.
 * `segments` shape the player's waveform, and `headerAction` shows once the list is scrolled.
 * Other props reach the ListScreen.
 */
export function SessionScreen({ session, progress, segments, headerAction, children, ...props }) {
  const refresh = useSessionRefresh();
  const getTitle = useSessionTitles();
  const [isScrolled, setIsScrolled] = useState(false);
  const hasPlayer = progress.hasAudio && progress.chunkCount > 0 && progress.status !== 'recording';
  const trailing = (
    <>
      {isScrolled && headerAction}
      <SessionMenuButton session={session} />
    </>
  );
  return (
    <ListScreen
      header={<ScreenHeader title={isScrolled && getTitle(session)} trailing={trailing} />}
      bottomBar={
        hasPlayer && (
          <PlayerBar
            sessionId={session.id}
            durationSec={progress.durationSec}
            segments={segments}
          />
        )
      }
      refresh={refresh}
      data={NO_ITEMS}
      onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > HEADING_HEIGHT)}
      {...props}
    >
      <SessionHeading session={session} progress={progress} />
      {children}
    </ListScreen>
  );
}
