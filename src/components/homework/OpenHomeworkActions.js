import { addLocalDays } from 'afterword-functions/domain/localDates';
import { useTranslation } from 'react-i18next';
import { useHomeworkStatus } from '../../hooks/homework/useHomeworkStatus.js';
import { useAction } from '../../hooks/useAction.js';
import { useFeedback } from '../../hooks/useFeedback.js';
import { useToday } from '../../hooks/useNow.js';
import { useServices } from '../../hooks/useServices.js';
import { Banner, Button, DateTimeRow } from '../ui/index.js';

export function OpenHomeworkActions({ item, onComplete, onClose }) {
  const { t } = useTranslation();
  const { homework } = useServices();
  const { showToast } = useFeedback();
  const today = useToday();
  const { isLate, label } = useHomeworkStatus(item);
  const [rescheduleItem] = useAction((dueDate) => homework.reschedule(item, dueDate));
  const [reopenItem] = useAction(() => homework.reopen(item));
  const [dismissItem] = useAction(async () => {
    await homework.dismiss(item);
    onClose();
    const action = { label: t('common.undo'), onPress: reopenItem };
    showToast({ message: t('homework.letGoDone'), action });
  });
  return (
    <>
      {isLate && (
        <Banner
          icon="time-outline"
          title={label}
          message={t('homework.late.message')}
          action={{
            label: t('homework.late.tomorrow'),
            onPress: () => rescheduleItem(addLocalDays(today, 1)),
          }}
        />
      )}
      <DateTimeRow
        mode="date"
        title={t('homework.due.title')}
        value={item.dueDate}
        minimumDate={isLate ? item.dueDate : today}
        onChange={rescheduleItem}
      />
      <Button label={t('homework.markDone')} icon="checkmark" onPress={onComplete} />
      {isLate && <Button label={t('homework.letGo')} variant="text" onPress={dismissItem} />}
    </>
  );
}
