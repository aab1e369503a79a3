import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBackButton } from '../../hooks/useBackButton.js';
import { useServices } from '../../hooks/useServices.js';
import { getTimeZoneLabel, searchTimeZones } from '../../services/timeZones/timeZones.js';
import {
  EmptyState,
  ListGroup,
  ListScreen,
  RadioRow,
  ScreenHeader,
  TextField,
} from '../ui/index.js';

/** Lists the selected zone and the phone's zone first, until the user searches. */
function useOptions(query, selectedZone) {
  const { t } = useTranslation();
  const phoneZone = useServices().locale.getTimeZone();
  return useMemo(() => {
    const matches = searchTimeZones(query);
    if (query.trim() !== '') return matches;
    const firstZones = [...new Set([selectedZone, phoneZone])];
    const firstOptions = firstZones.map((id) => ({
      id,
      label: getTimeZoneLabel(id),
      description: t(`onboarding.timeZone.${id === phoneZone ? 'phone' : 'current'}`),
    }));
    return [...firstOptions, ...matches.filter(({ id }) => !firstZones.includes(id))];
  }, [query, selectedZone, phoneZone, t]);
}

/** A screen that picks an IANA time zone. */
export function TimeZonePicker({ value, onSelect, onBack }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const options = useOptions(query, value);
  useBackButton(onBack);
  const header = (
    <>
      <ScreenHeader title={t('onboarding.timeZone.title')} onExit={onBack} />
      <TextField
        label={t('onboarding.timeZone.search')}
        placeholder={t('onboarding.timeZone.search')}
        isLabelHidden
        value={query}
        autoCorrect={false}
        inputMode="search"
        onChangeText={setQuery}
      />
    </>
  );
  return (
    <ListScreen
      header={header}
      data={options}
      renderItem={({ item }) => (
        <ListGroup>
          <RadioRow
            title={item.label}
            subtitle={item.description}
            isSelected={item.id === value}
            onPress={() => onSelect(item.id)}
          />
        </ListGroup>
      )}
      ListEmptyComponent={
        <EmptyState
          icon="globe"
          title={t('onboarding.timeZone.emptyTitle')}
          message={t('onboarding.timeZone.emptyMessage')}
        />
      }
    />
  );
}
