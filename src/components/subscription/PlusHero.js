import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics.js';
import { HeroCard, Icon, Text } from '../ui/index.js';

const BENEFITS = ['sessions', 'moments', 'recap'];
const BENEFIT_TYPE = { fontSize: 15, lineHeight: 21, maxScale: 1.6 };

/** What Plus includes, under a small `label` and a `title`. */
export function PlusHero({ label, title }) {
  const { t } = useTranslation();
  return (
    <HeroCard style={styles.card}>
      <Text role="none" variant="sectionLabel" color="onHero">
        {label}
      </Text>
      <Text variant="title" color="onHero">
        {title}
      </Text>
      {BENEFITS.map((benefit) => (
        <View key={benefit} style={styles.benefit}>
          <Icon name="checkmark-circle" color="onHero" />
          <Text color="onHero" typography={BENEFIT_TYPE} style={styles.benefitText}>
            {t(`subscription.paywall.benefits.${benefit}`)}
          </Text>
        </View>
      ))}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, marginBottom: SPACING.sm },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  benefitText: { flex: 1 },
});
