import { useTranslation } from 'react-i18next';
import { HaloIcon, ListGroup, PageIntro, Text } from '../ui/index.js';
import { FaceLockRow } from './FaceLockRow.js';

/** The content of the last onboarding step. */
export function FaceLockOffer() {
  const { t } = useTranslation();
  return (
    <>
      <HaloIcon icon="lock-closed" pastel="lavender" size={112} />
      <PageIntro align="center" title={t('lock.offer.title')} message={t('lock.offer.message')} />
      <ListGroup>
        <FaceLockRow />
      </ListGroup>
      <Text variant="caption" color="textSecondary" align="center">
        {t('lock.offer.note')}
      </Text>
    </>
  );
}
