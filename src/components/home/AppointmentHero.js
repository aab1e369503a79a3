import { isRecapDue } from 'afterword-functions/domain/recap';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOccurrenceFormat } from '../../hooks/appointments/useOccurrenceFormat.js';
import { useNow } from '../../hooks/useNow.js';
import { SPACING } from '../../theme/metrics.js';
import { Button, HeroCard, IconButton, Text } from '../ui/index.js';

export function AppointmentHero({ occurrence }) {
  const { t } = useTranslation();
  const router = useRouter();
  const now = useNow();
  const { formatStart } = useOccurrenceFormat();
  const recapAction = isRecapDue({ occurrence, now })
    ? { label: t('home.readRecap'), trailingIcon: 'arrow-forward' }
    : { label: t('home.addNote'), icon: 'create-outline' };
  return (
    <HeroCard style={styles.card}>
      <View style={styles.header}>
        <Text variant="sectionLabel" color="onHero" style={styles.label}>
          {t(occurrence.startsAt > now ? 'home.nextAppointment' : 'home.currentAppointment')}
        </Text>
        <IconButton
          icon="calendar-outline"
          label={t('home.changeAppointment')}
          color="onHero"
          background={null}
          style={styles.scheduleButton}
          onPress={() => router.push('/settings/appointments')}
        />
      </View>
      <Text variant="title" color="onHero">
        {formatStart(occurrence)}
      </Text>
      <View style={styles.footer}>
        <Text color="onHero" numberOfLines={2} style={styles.therapist}>
          {t('appointments.withTherapist', { therapist: occurrence.therapistLabel })}
        </Text>
        <Button variant="onHero" isCompact onPress={() => router.push('/recap')} {...recapAction} />
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  label: { flex: 1 },
  // The target stays 44 pt without making the row taller than its label.
  scheduleButton: { marginVertical: -14, marginRight: -10 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    marginTop: SPACING.xs,
  },
  therapist: { flexShrink: 1 },
});
