import { useTranslation } from 'react-i18next';
import { useSessionDeletion } from '../../hooks/sessions/useSessionDeletion.js';
import { useAction } from '../../hooks/useAction.js';
import { EmptyState } from '../ui/index.js';
import { SessionScreen } from './SessionScreen.js';

export function NoSpeechView({ session, progress }) {
  const { t } = useTranslation();
  const [deleteSession] = useAction(useSessionDeletion(session.id));
  return (
    <SessionScreen session={session} progress={progress}>
      <EmptyState
        icon="mic-off"
        pastel="lavender"
        title={t('sessions.status.noSpeech')}
        message={t('sessions.noSpeechMessage')}
        action={{ label: t('sessions.menu.delete'), variant: 'secondary', onPress: deleteSession }}
      />
    </SessionScreen>
  );
}
