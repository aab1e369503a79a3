import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useAction } from '../../hooks/useAction.js';
import { useFeedback } from '../../hooks/useFeedback.js';
import { useServices } from '../../hooks/useServices.js';
import { SPACING } from '../../theme/metrics.js';
import { useTheme } from '../../theme/ThemeProvider.js';
import { Icon, Text, Touchable } from '../ui/index.js';

const APPEARANCES = {
  mark: { icon: 'bookmark-outline', size: 64, background: 'surface', color: 'textPrimary' },
  stop: { icon: 'stop', size: 88, background: 'recordingFill', color: 'onHero' },
  pause: { icon: 'pause', size: 64, background: 'surface', color: 'textPrimary' },
  resume: { icon: 'mic', size: 64, background: 'primary', color: 'onPrimary' },
};

function Control({ name, isBusy = false, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { icon, size, background, color } = APPEARANCES[name];
  const label = t(`recording.controls.${name}`);
  const circle = {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: colors[background],
    boxShadow: `0 6px 16px ${colors.shadow}`,
  };
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      pressedScale={0.92}
      onPress={onPress}
      style={styles.control}
    >
      <View style={[styles.circle, circle]}>
        {isBusy ? (
          <ActivityIndicator color={colors[color]} />
        ) : (
          <Icon name={icon} size={size * 0.4} color={color} />
        )}
      </View>
      <Text variant="caption" color="textSecondary" typography={{ maxScale: 1.1 }} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

/** `resume` is a `useMicrophoneAction`, whose failure the screen shows. */
export function RecordingControls({ isLive, resume }) {
  const { t } = useTranslation();
  const { recording, haptics } = useServices();
  const { confirm } = useFeedback();
  const [pause] = useAction(() => recording.pause());
  const [finish, isFinishing] = useAction(() => recording.finish());
  const [markMoment] = useAction(async () => {
    await recording.markMoment();
    haptics.play('success');
  });
  const [confirmStop] = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('recording.stopDialog.title'),
      message: t('recording.stopDialog.message'),
      confirmLabel: t('recording.stopDialog.confirm'),
      cancelLabel: t(`recording.stopDialog.${isLive ? 'keepRecording' : 'notYet'}`),
    });
    if (isConfirmed) await finish();
  });
  return (
    <View style={styles.controls}>
      <Control name="mark" onPress={markMoment} />
      <Control name="stop" isBusy={isFinishing} onPress={confirmStop} />
      {isLive ? (
        <Control name="pause" onPress={pause} />
      ) : (
        <Control name="resume" isBusy={resume.isRunning} onPress={resume.run} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'flex-end' },
  control: { flex: 1, alignItems: 'center', gap: SPACING.sm },
  circle: { alignItems: 'center', justifyContent: 'center' },
});
