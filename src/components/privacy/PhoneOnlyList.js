import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, SectionHeader } from '../ui/index.js';

const ICONS = {
  openRecording: 'radio-button-on-outline',
  unprocessedRecordings: 'hourglass-outline',
  changes: 'cloud-upload-outline',
  drafts: 'create-outline',
  processedRecordings: 'mic-outline',
};

/** `items` come from `usePhoneOnlyItems`. */
export function PhoneOnlyList({ items }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('privacy.signOut.section')} />
      <ListGroup>
        {items.map(({ kind, count }) => (
          <ListRow
            key={kind}
            icon={ICONS[kind]}
            title={t(`privacy.signOut.items.${kind}.title`, { count })}
            subtitle={t(`privacy.signOut.items.${kind}.subtitle`)}
          />
        ))}
      </ListGroup>
    </>
  );
}
