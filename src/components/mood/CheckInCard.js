import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRecentCheckIn } from '../../hooks/mood/useRecentCheckIn.js';
import { useAction } from '../../hooks/useAction.js';
import { useServices } from '../../hooks/useServices.js';
import { SPACING } from '../../theme/metrics.js';
import { useTheme } from '../../theme/ThemeProvider.js';
import { Button, Card, Text } from '../ui/index.js';
import { CheckInResponse } from './CheckInResponse.js';
import { FacePicker } from './FacePicker.js';
import { NoteCrisisCard } from './NoteCrisisCard.js';

/** A repeated tap is ignored: it would replace the entry with a copy, which Undo would then keep. */
const REPEAT_WINDOW_MS = 60_000;

/** Logs a face with one tap. */
export function CheckInCard() {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const { mood, clock } = useServices();
  const router = useRouter();
  const { entry, replacedEntry } = useRecentCheckIn();
  const [checkIn] = useAction(async (face) => {
    const isRepeat =
      face === entry?.face && Math.abs(clock.now() - Date.parse(entry.at)) < REPEAT_WINDOW_MS;
    if (!isRepeat) await mood.checkIn({ face });
  });
  return (
    <>
      <Card style={styles.card}>
        <View style={isLargeText ? styles.stackedHeader : styles.header}>
          <Text role="heading" variant="bodyStrong" style={!isLargeText && styles.title}>
            {t('mood.checkIn.question')}
          </Text>
          <Button
            variant="text"
            label={t('mood.checkIn.history')}
            aria-label={t('mood.history.title')}
            onPress={() => router.push('/mood')}
            style={!isLargeText && styles.link}
          />
        </View>
        <FacePicker selectedFace={entry?.face ?? null} onSelect={checkIn} />
        {entry && <CheckInResponse entry={entry} replacedEntry={replacedEntry} />}
      </Card>
      {entry?.note && <NoteCrisisCard note={entry.note} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14 },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  stackedHeader: { alignItems: 'flex-start' },
  title: { flex: 1 },
  // The target stays 44 pt high without making the row taller than its title.
  link: { marginVertical: -11 },
});
