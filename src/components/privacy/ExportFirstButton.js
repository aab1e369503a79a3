import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/index.js';

export function ExportFirstButton({ variant }) {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Button
      label={t('privacy.exportFirst')}
      icon="download-outline"
      variant={variant}
      onPress={() => router.push('/settings/export')}
    />
  );
}
