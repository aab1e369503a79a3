import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsInNextRecap } from '../../hooks/reflect/useIsInNextRecap.js';
import { useAction } from '../../hooks/useAction.js';
import { useServices } from '../../hooks/useServices.js';
import { SPACING } from '../../theme/metrics.js';
import { DeleteRow, ListGroup, SwitchRow } from '../ui/index.js';

export function ReflectionActions({ reflection, onDelete }) {
  const { t } = useTranslation();
  const { reflections, haptics } = useServices();
  const isInNextRecap = useIsInNextRecap(reflection.bringUpAt);
  const [setBringUp] = useAction((isOn) => {
    haptics.play('selection');
    return reflections.setBringUp(reflection.id, isOn);
  });
  return (
    <ListGroup style={styles.group}>
      <SwitchRow
        icon="bookmark-outline"
        title={t('reflect.detail.bringUp')}
        subtitle={t('reflect.detail.bringUpHint')}
        isOn={isInNextRecap}
        onChange={setBringUp}
      />
      <DeleteRow title={t('common.delete')} onPress={onDelete} />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  group: { marginTop: SPACING.md },
});
