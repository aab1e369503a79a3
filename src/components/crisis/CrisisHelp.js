import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useBackButton } from '../../hooks/useBackButton.js';
import { useServices } from '../../hooks/useServices.js';
import {
  CRISIS_LINES,
  getCrisisCountry,
  OTHER_COUNTRY,
} from '../../services/crisis/crisisLines.js';
import { useTheme } from '../../theme/ThemeProvider.js';
import {
  Card,
  HaloIcon,
  ListGroup,
  ListRow,
  PageIntro,
  RadioRow,
  Screen,
  ScreenHeader,
  Text,
} from '../ui/index.js';
import { CrisisLineCards } from './CrisisLineCards.js';

const COUNTRIES = [...Object.keys(CRISIS_LINES), OTHER_COUNTRY];

/**
 * The crisis screen. It needs no network, account or route, so the lock and error screens show it
 * too. `preferences` is absent when the stored data could not be opened.
 */
export function CrisisHelp({ onClose }) {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const { preferences, locale, logger } = useServices();
  const [chosenCountry, setChosenCountry] = useState(preferences?.store.getState().crisisCountry);
  const [isChoosing, setIsChoosing] = useState(false);
  const country = getCrisisCountry({ chosenCountry, regionCode: locale.getRegionCode() });
  useBackButton(isChoosing ? () => setIsChoosing(false) : onClose);

  /** The numbers change at once, even if the choice cannot be saved. */
  function chooseCountry(crisisCountry) {
    setChosenCountry(crisisCountry);
    setIsChoosing(false);
    preferences?.update({ crisisCountry }).catch(logger.error);
  }

  if (isChoosing) {
    return (
      <Screen
        key="countries"
        header={
          <ScreenHeader title={t('crisis.chooseCountry')} onExit={() => setIsChoosing(false)} />
        }
      >
        <ListGroup role="radiogroup">
          {COUNTRIES.map((code) => (
            <RadioRow
              key={code}
              title={t(`crisis.countries.${code}`)}
              isSelected={code === country}
              onPress={() => chooseCountry(code)}
            />
          ))}
        </ListGroup>
      </Screen>
    );
  }
  return (
    <Screen header={<ScreenHeader exit="close" onExit={onClose} />}>
      {!isLargeText && <HaloIcon icon="heart" pastel="peach" />}
      <PageIntro
        align="center"
        title={t('crisis.title')}
        message={!isLargeText && t('crisis.subtitle')}
      />
      {country === OTHER_COUNTRY ? (
        <Card>
          <Text role="heading" variant="heading">
            {t('crisis.elsewhere.title')}
          </Text>
          <Text color="textSecondary">{t('crisis.elsewhere.message')}</Text>
        </Card>
      ) : (
        <CrisisLineCards key={country} country={country} />
      )}
      <ListGroup>
        <ListRow
          icon="globe-outline"
          title={t(`crisis.countries.${country}`)}
          value={t('crisis.change')}
          onPress={() => setIsChoosing(true)}
        />
      </ListGroup>
      <Text variant="caption" color="textSecondary" align="center" style={styles.disclaimer}>
        {t('crisis.disclaimer')}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  disclaimer: { marginTop: 'auto' },
});
