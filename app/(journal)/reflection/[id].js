import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadingScreen } from '../../../src/components/reflect/LoadingScreen.js';
import { ReflectionView } from '../../../src/components/reflect/ReflectionView.js';
import { NotFoundScreen } from '../../../src/components/shell/NotFoundScreen.js';
import { useAction } from '../../../src/hooks/useAction.js';
import { useFeedback } from '../../../src/hooks/useFeedback.js';
import { useGoBack } from '../../../src/hooks/useGoBack.js';
import { useRecord } from '../../../src/hooks/useRecords.js';
import { useServices } from '../../../src/hooks/useServices.js';

export default function ReflectionScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const { reflections } = useServices();
  const { showToast } = useFeedback();
  const goBack = useGoBack();
  const storedReflection = useRecord('reflections', id);
  // A deleted reflection stays on screen during the transition, in place of "not found".
  const [deletedReflection, setDeletedReflection] = useState(null);
  const reflection = storedReflection === null ? deletedReflection : storedReflection;

  const [restoreReflection] = useAction(() => reflections.restore(reflection));
  const [removeReflection] = useAction(async () => {
    setDeletedReflection(reflection);
    await reflections.remove(id);
    goBack();
    const action = { label: t('common.undo'), onPress: restoreReflection };
    showToast({ message: t('reflect.detail.deleted'), action });
  });

  if (reflection === undefined) return <LoadingScreen />;
  if (reflection === null) return <NotFoundScreen />;
  return <ReflectionView reflection={reflection} onDelete={removeReflection} />;
}
