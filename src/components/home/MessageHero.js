import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/metrics.js';
import { Button, HeroCard, Text } from '../ui/index.js';

/** A hero with the title, message and action under `home.<name>`. The action opens `url`. */
export function MessageHero({ name, label, icon, url }) {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <HeroCard>
      {label && (
        <Text variant="sectionLabel" color="onHero">
          {label}
        </Text>
      )}
      <Text variant="title" color="onHero" style={styles.title}>
        {t(`home.${name}.title`)}
      </Text>
      <Text color="onHero">{t(`home.${name}.message`)}</Text>
      <Button
        label={t(`home.${name}.action`)}
        icon={icon}
        variant="onHero"
        isCompact
        style={styles.action}
        onPress={() => router.push(url)}
      />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  title: { maxWidth: 250 },
  action: { alignSelf: 'flex-start', marginTop: SPACING.sm },
});
