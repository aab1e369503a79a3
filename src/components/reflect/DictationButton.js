import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider.js';
import { HeroGradient, Icon, Touchable } from '../ui/index.js';

export function DictationButton({ isListening, size, ...props }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const shape = { width: size, height: size, borderRadius: size / 2 };
  return (
    <Touchable
      aria-label={t(isListening ? 'reflect.dictation.stop' : 'reflect.dictation.start')}
      pressedScale={0.92}
      style={[styles.button, shape, { boxShadow: `0 8px 18px ${colors.heroShadow}` }]}
      {...props}
    >
      <HeroGradient borderRadius={size / 2} />
      <Icon
        name={isListening ? 'stop' : 'mic'}
        size={size * 0.42}
        color="onHero"
        style={styles.icon}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  icon: { position: 'relative' },
});
