import { useTranslation } from 'react-i18next';
import { formatOffset } from '../../utils/formatting.js';
import { Chip } from '../ui/index.js';

/** Plays from `offsetSec`, or without audio shows that point of the transcript. */
export function OffsetChip({ offsetSec, hasAudio, onOpenOffset }) {
  const { t } = useTranslation();
  const offset = formatOffset(offsetSec);
  return (
    <Chip
      icon={hasAudio ? 'play' : 'document-text-outline'}
      label={offset}
      aria-label={t(hasAudio ? 'sessions.playFrom' : 'sessions.readFrom', { offset })}
      onPress={() => onOpenOffset(offsetSec)}
    />
  );
}
