import { useTranslation } from 'react-i18next';
import { useSessionTitles } from '../../hooks/sessions/useSessionTitles.js';
import { useDateFormat } from '../../hooks/useDateFormat.js';
import { IconButton, ListGroup, ListRow } from '../ui/index.js';
import { formatByteCount } from './formatByteCount.js';

export function StoredAudioRow({ session, byteCount, onDelete }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const title = useSessionTitles()(session);
  const canDelete = session.status === 'ready';
  return (
    <ListGroup>
      <ListRow
        title={title}
        subtitle={t(canDelete ? 'sessions.storage.row' : 'sessions.storage.unprocessedRow', {
          date: formatDate(session.recordedAt),
          size: formatByteCount(byteCount),
        })}
        trailing={
          canDelete && (
            <IconButton
              icon="trash-outline"
              label={t('sessions.storage.deleteOne', { title })}
              color="danger"
              background="surfaceMuted"
              onPress={onDelete}
            />
          )
        }
      />
    </ListGroup>
  );
}
