import { useTranslation } from 'react-i18next';
import { useHomeworkCompletion } from '../../hooks/homework/useHomeworkCompletion.js';
import { useGoBack } from '../../hooks/useGoBack.js';
import { NotFoundSheet } from '../shell/NotFoundSheet.js';
import { Sheet } from '../ui/index.js';
import { Confetti } from './Confetti.js';
import { HomeworkCelebration } from './HomeworkCelebration.js';
import { HomeworkDetails } from './HomeworkDetails.js';

export function MissingHomeworkSheet() {
  const { t } = useTranslation();
  return (
    <NotFoundSheet
      icon="leaf"
      pastel="mint"
      title={t('homework.missing.title')}
      message={t('homework.missing.message')}
    />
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
