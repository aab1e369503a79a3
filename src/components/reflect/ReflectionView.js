import { useRouter } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { splitIntoBlocks } from '../../services/reflections/textBlocks.js';
import { RADIUS, SPACING } from '../../theme/metrics.js';
import { useTheme } from '../../theme/ThemeProvider.js';
import { IconButton, ListScreen, ScreenHeader, Text } from '../ui/index.js';
import { getEditorLink } from './editorLinks.js';
import { ReflectionActions } from './ReflectionActions.js';
import { ReflectionHeading } from './ReflectionHeading.js';
import { WRITING_TYPOGRAPHY } from './writingTypography.js';

/** Below a longer text the actions would be several screens away, so they go above it. */
const MAX_SHORT_LENGTH = 1_500;

function TextBlock({ text, isFirst, isLast }) {
  const { colors } = useTheme();
  const surface = { backgroundColor: colors.surface };
  return (
    <View style={[styles.block, surface, isFirst && styles.first, isLast && styles.last]}>
      <Text selectable typography={WRITING_TYPOGRAPHY}>
        {text}
      </Text>
    </View>
  );
}

/** The paragraphs are list rows drawn as one card, so a very long reflection opens at once. */
export function ReflectionView({ reflection, onDelete }) {
  const { t } = useTranslation();
  const router = useRouter();
  const blocks = useMemo(() => splitIntoBlocks(reflection.body), [reflection.body]);
  const isLong = reflection.body.length > MAX_SHORT_LENGTH;
  const actions = <ReflectionActions reflection={reflection} onDelete={onDelete} />;
  const editButton = (
    <IconButton
      icon="create-outline"
      label={t('common.edit')}
      color="primary"
      onPress={() => router.push(getEditorLink({ baseRecord: reflection }))}
    />
  );
  return (
    <ListScreen
      header={<ScreenHeader title={t(`reflect.kinds.${reflection.kind}`)} trailing={editButton} />}
      data={blocks}
      keyExtractor={(_, index) => String(index)}
      ItemSeparatorComponent={undefined}
      renderItem={({ item, index }) => (
        <TextBlock text={item} isFirst={index === 0} isLast={index === blocks.length - 1} />
      )}
      ListFooterComponent={isLong ? null : actions}
    >
      <ReflectionHeading reflection={reflection} />
      {isLong && actions}
    </ListScreen>
  );
}

const styles = StyleSheet.create({
  block: { paddingHorizontal: SPACING.xl, paddingBottom: SPACING.lg },
  first: {
    paddingTop: SPACING.lg,
    borderTopLeftRadius: RADIUS.large,
    borderTopRightRadius: RADIUS.large,
  },
  last: { borderBottomLeftRadius: RADIUS.large, borderBottomRightRadius: RADIUS.large },
});
