import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useGoBack } from '../../hooks/useGoBack.js';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../theme/metrics.js';
import { IconButton, TextField } from '../ui/index.js';

/** The fixed header of the search screen. */
export function SearchBar({ query, onChangeQuery }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <View style={styles.bar}>
      <IconButton icon="chevron-back" label={t('common.back')} onPress={goBack} />
      <View style={styles.field}>
        <TextField
          label={t('search.label')}
          isLabelHidden
          placeholder={t('search.title')}
          value={query}
          onChangeText={onChangeQuery}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          inputStyle={styles.input}
        />
        {query !== '' && (
          <IconButton
            icon="close-circle"
            label={t('search.clear')}
            color="textSecondary"
            background={null}
            onPress={() => onChangeQuery('')}
            style={styles.clear}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  field: { flex: 1, justifyContent: 'center' },
  input: {
    minHeight: MIN_TARGET_SIZE,
    borderRadius: RADIUS.pill,
    paddingVertical: SPACING.sm,
    paddingRight: MIN_TARGET_SIZE,
  },
  clear: { position: 'absolute', right: 0 },
});
