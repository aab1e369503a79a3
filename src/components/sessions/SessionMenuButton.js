import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSessionDeletion } from '../../hooks/sessions/useSessionDeletion.js';
import { useSessionTitles } from '../../hooks/sessions/useSessionTitles.js';
import { useSessionTopics } from '../../hooks/sessions/useSessionTopics.js';
import { useUndoableRemoval } from '../../hooks/sessions/useUndoableRemoval.js';
import { useAction } from '../../hooks/useAction.js';
import { useFeedback } from '../../hooks/useFeedback.js';
import { useServices } from '../../hooks/useServices.js';
import { IconButton } from '../ui/index.js';

export function SessionMenuButton({ session }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { records } = useServices();
  const { choose, showToast } = useFeedback();
  const getTitle = useSessionTitles();
  const topics = useSessionTopics()(session);
  const removeMention = useUndoableRemoval('topicMentions');
  const deleteSession = useSessionDeletion(session.id);

  async function setCanResurface(canResurface) {
    await records.update('sessions', session.id, { canResurface });
    showToast({ message: t(canResurface ? 'sessions.resurfacingOn' : 'sessions.resurfacingOff') });
  }

  async function removeTopic() {
    const mentionId = await choose({
      title: t('sessions.removeTopic.title'),
      message: t('sessions.removeTopic.message'),
      options: topics.map(({ mention, topic }) => ({
        value: mention.id,
        label: topic.name,
        icon: 'remove-circle-outline',
      })),
    });
    if (mentionId !== null) await removeMention(mentionId, t('sessions.removeTopic.done'));
  }

  const handlers = {
    rename: () => router.push(`/rename-session?id=${session.id}`),
    removeTopic,
    stopResurfacing: () => setCanResurface(false),
    allowResurfacing: () => setCanResurface(true),
    delete: deleteSession,
  };

  const [openMenu] = useAction(async () => {
    const options = [
      { value: 'rename', icon: 'pencil-outline' },
      topics.length > 0 && { value: 'removeTopic', icon: 'pricetag-outline' },
      session.canResurface
        ? { value: 'stopResurfacing', icon: 'eye-off-outline' }
        : { value: 'allowResurfacing', icon: 'eye-outline' },
      { value: 'delete', icon: 'trash-outline', isDestructive: true },
    ]
      .filter(Boolean)
      .map((option) => ({ ...option, label: t(`sessions.menu.${option.value}`) }));
    const choice = await choose({ title: getTitle(session), options });
    if (choice !== null) await handlers[choice]();
  });

  return (
    <IconButton icon="ellipsis-horizontal" label={t('sessions.menu.label')} onPress={openMenu} />
  );
}
