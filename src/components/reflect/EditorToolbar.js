import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';
import { useServices } from '../../hooks/useServices.js';
import { SCREEN_MARGIN, SPACING } from '../../theme/metrics.js';
import { useTheme } from '../../theme/ThemeProvider.js';
import { LevelBars } from '../recording/LevelBars.js';
import { IconButton, Text } from '../ui/index.js';
import { useBottomPadding } from '../ui/ScreenFrame.js';
import { DictationButton } from './DictationButton.js';
import { DiscardButton } from './DiscardButton.js';

const BUTTON_SIZE = 72;
const COMPACT_BUTTON_SIZE = 48;
const LEVEL_BAR_COUNT = 21;
const LEVEL_HEIGHT = 32;

/** Crisis help, dictation and Discard. With `isCompact` it is one low row. */
export function EditorToolbar({ editor, isListening, isCompact, onDictate }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { isLargeText } = useTheme();
  const { dictation, recording } = useServices();
  const isKeyboardOpen = useKeyboardState((state) => state.isVisible);
  const homeBarPadding = useBottomPadding(false);
  const status = useStore(dictation.store, (state) => state.status);
  const isRecordingOpen = useStore(recording.store, (state) => state.status !== 'idle');
  const showsCaption = !isCompact && (!isLargeText || isRecordingOpen);

  return (
    <View style={[styles.toolbar, { paddingBottom: isKeyboardOpen ? SPACING.sm : homeBarPadding }]}>
      {isListening && (
        <LevelBars
          getLevel={dictation.getLevel}
          barCount={LEVEL_BAR_COUNT}
          isLive={status === 'listening'}
          height={LEVEL_HEIGHT}
        />
      )}
      <View style={styles.row}>
        <IconButton
          icon="help-buoy-outline"
          label={t('common.crisisHelp')}
          color="primary"
          onPress={() => router.push('/crisis')}
        />
        <DictationButton
          isListening={isListening}
          size={isCompact || isLargeText ? COMPACT_BUTTON_SIZE : BUTTON_SIZE}
          isDisabled={isRecordingOpen}
          onPress={isListening ? dictation.finish : onDictate}
        />
        {isKeyboardOpen ? (
          <IconButton
            icon="chevron-down"
            label={t('reflect.editor.hideKeyboard')}
            onPress={() => Keyboard.dismiss()}
          />
        ) : (
          <DiscardButton editor={editor} />
        )}
      </View>
      {showsCaption && (
        <Text variant="caption" typography={{ maxScale: 1.3 }} color="textSecondary" align="center">
          {t(`reflect.dictation.status.${isRecordingOpen ? 'recording' : status}`)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
