import { sortNewestFirst } from 'afterword-functions/domain/sorting';
import { useRouter } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { DraftSection } from '../../../src/components/reflect/DraftSection.js';
import { FreeWritingCard } from '../../../src/components/reflect/FreeWritingCard.js';
import { PromptSection } from '../../../src/components/reflect/PromptSection.js';
import { ReflectionCard } from '../../../src/components/reflect/ReflectionCard.js';
import { TabHeader } from '../../../src/components/shell/TabHeader.js';
import {
  EmptyState,
  IconButton,
  ListScreen,
  SectionHeader,
  SkeletonCard,
} from '../../../src/components/ui/index.js';
import { useRecords } from '../../../src/hooks/useRecords.js';
import { useRefresh } from '../../../src/hooks/useRefresh.js';

function renderReflection({ item }) {
  return <ReflectionCard reflection={item} />;
}

export default function ReflectScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const refresh = useRefresh();
  const reflections = useRecords('reflections');
  const rows = useMemo(() => sortNewestFirst(reflections ?? [], 'createdAt'), [reflections]);

  const searchButton = (
    <IconButton icon="search" label={t('reflect.search')} onPress={() => router.push('/search')} />
  );
  const emptyState = (
    <EmptyState icon="book" title={t('reflect.empty.title')} message={t('reflect.empty.message')} />
  );
  return (
    <ListScreen
      isTab
      header={<TabHeader title={t('common.tabs.reflect')} trailing={searchButton} />}
      refresh={refresh}
      data={rows}
      renderItem={renderReflection}
      ListEmptyComponent={reflections ? emptyState : <SkeletonCard />}
    >
      <FreeWritingCard />
      <DraftSection />
      <PromptSection />
      {rows.length > 0 && <SectionHeader title={t('reflect.sections.reflections')} />}
    </ListScreen>
  );
}
