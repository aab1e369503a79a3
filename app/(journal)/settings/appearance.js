import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import {
  Card,
  ListGroup,
  RadioRow,
  Screen,
  ScreenHeader,
  SectionHeader,
  Text,
} from '../../../src/components/ui/index.js';
import { useAction } from '../../../src/hooks/useAction.js';
import { useServices } from '../../../src/hooks/useServices.js';

const THEME_ICONS = {
  system: 'phone-portrait-outline',
  light: 'sunny-outline',
  dark: 'moon-outline',
};
const TEXT_SCALES = { standard: 1, large: 1.2, larger: 1.5, largest: 2 };

export default function AppearanceScreen() {
  const { t } = useTranslation(undefined, { keyPrefix: 'settings.appearance' });
  const { preferences } = useServices();
  const { appearance, textScale } = useStore(preferences.store);
  const [updatePreferences] = useAction(preferences.update);
  return (
    <Screen header={<ScreenHeader title={t('title')} />}>
      <Card>
        <Text variant="caption" color="textSecondary">
          {t('previewLabel')}
        </Text>
        <Text variant="quote">{t('preview')}</Text>
      </Card>
      <SectionHeader title={t('theme')} />
      <ListGroup role="radiogroup" aria-label={t('theme')}>
        {Object.entries(THEME_ICONS).map(([name, icon]) => (
          <RadioRow
            key={name}
            icon={icon}
            title={t(`themes.${name}`)}
            isSelected={name === appearance}
            onPress={() => updatePreferences({ appearance: name })}
          />
        ))}
      </ListGroup>
      <SectionHeader title={t('textSize')} />
      <ListGroup role="radiogroup" aria-label={t('textSize')}>
        {Object.entries(TEXT_SCALES).map(([name, scale]) => (
          <RadioRow
            key={name}
            title={t(`textSizes.${name}`)}
            isSelected={scale === textScale}
            onPress={() => updatePreferences({ textScale: scale })}
          />
        ))}
      </ListGroup>
      <Text variant="caption" color="textSecondary" align="center">
        {t('textSizeNote')}
      </Text>
    </Screen>
  );
}
