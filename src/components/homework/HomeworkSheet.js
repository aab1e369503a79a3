import { useTranslation } from 'react-i18next';
import { useHomeworkCompletion } from '../../hooks/homework/useHomeworkCompletion.js';
import { useGoBack } from '../../hooks/useGoBack.js';
import { Button, Sheet, Text } from '../ui/index.js';
import { Confetti } from './Confetti.js';
import { HomeworkCelebration } from './HomeworkCelebration.js';
import { HomeworkDetails } from './HomeworkDetails.js';

export function MissingHomeworkSheet() {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <Sheet onClose={goBack}>
      <Text role="heading" variant="heading">
        {t('homework.missing')}
      </Text>
      <Button label={t('common.done')} variant="secondary" onPress={goBack} />
    </Sheet>
  );
}

export function HomeworkSheet({ item }) {
  const goBack = useGoBack();
  const { completionCount, completeItem, reopenItem } = useHomeworkCompletion();
  const isCelebrating = completionCount > 0 && item.status === 'done';
  return (
    <>
      <Sheet onClose={goBack}>
        {isCelebrating ? (
          <HomeworkCelebration item={item} onUndo={() => reopenItem(item)} onClose={goBack} />
        ) : (
          <HomeworkDetails
            item={item}
            onComplete={() => completeItem(item)}
            onReopen={() => reopenItem(item)}
            onClose={goBack}
          />
        )}
      </Sheet>
      {isCelebrating && <Confetti completionCount={completionCount} />}
    </>
  );
}
