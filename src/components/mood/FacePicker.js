import { MOOD_FACES } from 'afterword-functions/domain/collections';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCardWidth } from '../../hooks/mood/useCardWidth.js';
import { useServices } from '../../hooks/useServices.js';
import { MIN_TARGET_SIZE, SPACING } from '../../theme/metrics.js';
import { FaceOption } from './FaceOption.js';

const MAX_FACE_SIZE = 56;

/** The five faces in a row: buttons that act at once, or with `isRadioGroup` a form field. */
export function FacePicker({ selectedFace, onSelect, isRadioGroup = false }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const availableSize = Math.floor(useCardWidth() / MOOD_FACES.length) - SPACING.sm;
  const size = Math.min(MAX_FACE_SIZE, Math.max(MIN_TARGET_SIZE, availableSize));

  function selectFace(face) {
    haptics.play(face === 'awful' ? 'selection' : 'impact');
    onSelect(face);
  }

  const groupProps = isRadioGroup && { role: 'radiogroup', 'aria-label': t('mood.form.faces') };
  return (
    <View style={styles.row} {...groupProps}>
      {MOOD_FACES.map((face) => {
        const isSelected = face === selectedFace;
        return (
          <FaceOption
            key={face}
            face={face}
            size={size}
            isSelected={isSelected}
            isShrunk={selectedFace !== null && !isSelected}
            onPress={() => selectFace(face)}
            {...(isRadioGroup
              ? { role: 'radio', 'aria-checked': isSelected }
              : { 'aria-selected': isSelected })}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
});
