import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useHomeworkStatus } from '../../hooks/homework/useHomeworkStatus.js';
import { useAction } from '../../hooks/useAction.js';
import { useServices } from '../../hooks/useServices.js';
import { Button, ListRow, SectionHeader, Text } from '../ui/index.js';
import { HomeworkSource } from './HomeworkSource.js';
import { OpenHomeworkActions } from './OpenHomeworkActions.js';

/** Longer text is set in a reading size. */
const MAX_TITLE_LENGTH = 90;

export function HomeworkDetails({ item, onComplete, onReopen, onClose }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { sessions } = useServices();
  const { label } = useHomeworkStatus(item);
  const [acceptItem] = useAction(() => sessions.acceptHomework(item));
  const openEditor = () => router.replace({ pathname: '/homework/edit', params: { id: item.id } });
  return (
    <>
      <SectionHeader
        title={t('homework.title')}
        action={{ label: t('common.edit'), onPress: openEditor }}
      />
      <Text variant={item.text.length > MAX_TITLE_LENGTH ? 'quote' : 'title'} selectable>
        {item.text}
      </Text>
      <HomeworkSource item={item} />
      {item.status === 'open' && (
        <OpenHomeworkActions item={item} onComplete={onComplete} onClose={onClose} />
      )}
      {item.status === 'done' && (
        <>
          <ListRow icon="checkmark-circle" title={label} />
          <Button label={t('homework.reopen')} variant="secondary" onPress={onReopen} />
        </>
      )}
      {['suggested', 'dismissed'].includes(item.status) && (
        <Button label={t('homework.accept')} icon="add" onPress={acceptItem} />
      )}
    </>
  );
}
