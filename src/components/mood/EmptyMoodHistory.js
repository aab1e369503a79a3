import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useToday } from '../../hooks/useNow.js';
import { useRefresh } from '../../hooks/useRefresh.js';
import { SPACING } from '../../theme/metrics.js';
import { Button, Card, Screen, Text } from '../ui/index.js';
import { FaceRow } from './FaceRow.js';
import { MoodCalendar } from './MoodCalendar.js';

/** The mood history before the first entry. The calendar already takes a missed day. */
export function EmptyMoodHistory({ header }) {
  const { t } = useTranslation();
  const router = useRouter();
  const refresh = useRefresh();
  const [month, setMonth] = useState(useToday().slice(0, 7));
  return (
    <Screen header={header} refresh={refresh}>
      <Card style={styles.card}>
        <FaceRow />
        <Text role="heading" variant="heading" align="center" style={styles.spaced}>
          {t('mood.history.emptyTitle')}
        </Text>
        <Text color="textSecondary" align="center">
          {t('mood.history.emptyMessage')}
        </Text>
        <Button
          label={t('mood.checkIn.action')}
          onPress={() => router.push('/check-in')}
          style={styles.spaced}
        />
      </Card>
      <MoodCalendar month={month} entries={[]} selectedFace={null} onChangeMonth={setMonth} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.xxl },
  spaced: { marginTop: SPACING.md },
});
