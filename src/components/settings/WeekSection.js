import { useTranslation } from 'react-i18next';
import { useTimeZone } from '../../hooks/useProfile.js';
import { getTimeZoneLabel } from '../../services/timeZones/timeZones.js';
import { AppointmentsRow } from '../appointments/AppointmentsRow.js';
import { NudgePermissionBanner } from '../nudges/NudgePermissionBanner.js';
import { NudgesRow } from '../nudges/NudgesRow.js';
import { LinkRow } from './LinkRow.js';
import { SettingsSection } from './SettingsSection.js';

export function WeekSection() {
  const { t } = useTranslation();
  const timeZone = useTimeZone();
  return (
    <>
      <SettingsSection name="week">
        <AppointmentsRow />
        <NudgesRow />
        <LinkRow
          icon="earth-outline"
          title={t('settings.timeZone')}
          value={getTimeZoneLabel(timeZone)}
          href="/settings/time-zone"
        />
      </SettingsSection>
      <NudgePermissionBanner />
    </>
  );
}
