import { useTranslation } from 'react-i18next';
import { useGoBack } from '../../hooks/useGoBack.js';
import { EmptyState, Sheet } from '../ui/index.js';

/** Replaces a sheet whose record does not exist. Its props are those of EmptyState. */
export function NotFoundSheet(props) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <Sheet onClose={goBack}>
      <EmptyState action={{ label: t('common.close'), onPress: goBack }} {...props} />
    </Sheet>
  );
}
