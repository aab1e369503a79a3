import { TimeZonePicker } from '../../../src/components/timeZone/TimeZonePicker.js';
import { useAction } from '../../../src/hooks/useAction.js';
import { useGoBack } from '../../../src/hooks/useGoBack.js';
import { useTimeZone } from '../../../src/hooks/useProfile.js';
import { useServices } from '../../../src/hooks/useServices.js';

export default function TimeZoneScreen() {
  const { records, uid } = useServices();
  const goBack = useGoBack();
  const [saveTimeZone] = useAction(async (timeZone) => {
    await records.update('profile', uid, { timeZone });
    goBack();
  });
  return <TimeZonePicker value={useTimeZone()} onSelect={saveTimeZone} />;
}
