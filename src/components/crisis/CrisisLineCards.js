import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useServices.js';
import { CRISIS_LINES } from '../../services/crisis/crisisLines.js';
import { SPACING } from '../../theme/metrics.js';
import { Banner, Button, Card, IconBadge, ListGroup, ListRow, Text } from '../ui/index.js';

/** The call, text and emergency actions of `country`. */
export function CrisisLineCards({ country }) {
  const { t } = useTranslation();
  const { linking } = useServices();
  const [failedContact, setFailedContact] = useState(null);
  const { call, text, emergency } = CRISIS_LINES[country];

  function openContact(scheme, number) {
    setFailedContact(null);
    linking
      .openUrl(`${scheme}:${number.replaceAll(' ', '')}`)
      .catch(() => setFailedContact({ scheme, number }));
  }

  return (
    <>
      <Card>
        <View>
          <Text role="heading" variant="heading">
            {t(`crisis.lineNames.${country}`)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t('crisis.lineDetails')}
          </Text>
        </View>
        <View style={styles.actions}>
          <Button
            icon="call"
            label={t('crisis.call', { number: call })}
            style={styles.action}
            onPress={() => openContact('tel', call)}
          />
          {text && (
            <Button
              variant="secondary"
              icon="chatbubble-outline"
              label={t('crisis.text', { number: text })}
              style={styles.action}
              onPress={() => openContact('sms', text)}
            />
          )}
        </View>
      </Card>
      {failedContact && (
        <Banner
          icon="call-outline"
          title={t(`crisis.cannotOpen.${failedContact.scheme}`, { number: failedContact.number })}
        />
      )}
      <ListGroup>
        <ListRow
          leading={<IconBadge icon="medkit-outline" color="danger" />}
          title={t('crisis.danger')}
          subtitle={t('crisis.callEmergency', { number: emergency })}
          onPress={() => openContact('tel', emergency)}
        />
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md, marginTop: SPACING.xs },
  action: { flexGrow: 1, maxWidth: '100%' },
});
