import { ListScreen, ScreenHeader } from '../ui/index.js';
import { PlayerBar } from './PlayerBar.js';
import { SessionHeading } from './SessionHeading.js';
import { SessionMenuButton } from './SessionMenuButton.js';
import { useSessionRefresh } from '../../hooks/sessions/useSessionRefresh.js';

const NO_ITEMS = [];

/**
 * The frame of every state of a session: header, heading and player around one virtualized list.
 * `segments` shape the player's waveform. Other props reach the ListScreen.
 */
export function SessionScreen({ session, progress, segments, headerAction, children, ...props }) {
  const refresh = useSessionRefresh();
  const hasPlayer = progress.hasAudio && progress.chunkCount > 0 && progress.status !== 'recording';
  const trailing = (
    <>
      {headerAction}
      <SessionMenuButton session={session} />
    </>
  );
  return (
    <ListScreen
      header={<ScreenHeader trailing={trailing} />}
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
      {...props}
    >
      <SessionHeading session={session} progress={progress} />
      {children}
    </ListScreen>
  );
}
