import { useTranslation } from 'react-i18next';
import { Button, Card, ProgressBar, Text } from '../ui/index.js';
import { TaskScreen } from './TaskScreen.js';

export function ExportProgress({ percent, onCancel }) {
  const { t } = useTranslation();
  return (
    <TaskScreen
      header={t('privacy.export.header')}
      isCentered
      icon="archive"
      pastel="lavender"
      title={t('privacy.export.running')}
      message={t('privacy.export.runningMessage')}
      footer={<Button label={t('common.cancel')} variant="secondary" onPress={onCancel} />}
    >
      <Card>
        <Text aria-hidden variant="heading" align="center">
          {t('privacy.export.percent', { percent })}
        </Text>
        <ProgressBar fraction={percent / 100} label={t('privacy.export.progress')} />
      </Card>
    </TaskScreen>
  );
}
