import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { NotFoundScreen } from '../../src/components/shell/NotFoundScreen.js';
import {
  Card,
  ListRow,
  PageIntro,
  Screen,
  ScreenHeader,
  Text,
} from '../../src/components/ui/index.js';
import { useServices } from '../../src/hooks/useServices.js';

const PAGES = ['disclaimer', 'privacy', 'terms'];

export default function LegalScreen() {
  const { t } = useTranslation();
  const { page } = useLocalSearchParams();
  const { supportEmail } = useServices();
  if (!PAGES.includes(page)) return <NotFoundScreen />;

  const { title, message, sections } = t(`legal.${page}`, { returnObjects: true });
  return (
    <Screen header={<ScreenHeader />}>
      <PageIntro title={title} message={message} />
      {sections.map((section) => (
        <Card key={section.title} style={styles.section}>
          <ListRow icon={section.icon} title={section.title} />
          <Text color="textSecondary">{section.text}</Text>
        </Card>
      ))}
      <Text selectable variant="caption" color="textSecondary" align="center">
        {t('legal.contact', { email: supportEmail })}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: 0, paddingTop: 6 },
});
