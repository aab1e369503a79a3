import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics.js';
import { HeroCard, Icon, Text } from '../ui/index.js';
import { usePlanText } from './usePlanText.js';

/** The plan and its date, as the hero of Settings. It opens the plan screen. */
export function PlanCard() {
  const router = useRouter();
  const { name, detail } = usePlanText();
  return (
    <HeroCard
      aria-label={`${name}, ${detail}`}
      onPress={() => router.push('/settings/plan')}
      style={styles.card}
    >
      <View style={styles.text}>
        <Text variant="heading" color="onHero">
          {name}
        </Text>
        <Text variant="caption" color="onHero">
          {detail}
        </Text>
      </View>
      <View>
        <Icon name="chevron-forward" color="onHero" />
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.lg },
  text: { flex: 1 },
});
