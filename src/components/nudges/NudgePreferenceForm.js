import { useTranslation } from 'react-i18next';
import { resizeNudgeTimes } from '../../services/nudges/nudgePreference.js';
import { Banner, DateTimeRow, ListGroup, SwitchRow } from '../ui/index.js';
import { NudgeStylePicker } from './NudgeStylePicker.js';

/** A controlled form for `{ nudgeTimes, nudgeStyle }`. Its parts are siblings in the screen. */
export function NudgePreferenceForm({ value, onChange }) {
  const { t } = useTranslation();
  const { nudgeTimes, nudgeStyle } = value;
  const isOn = nudgeTimes.length > 0;
  const isTwiceDaily = nudgeTimes.length === 2;

  function setTimeCount(count) {
    onChange({ ...value, nudgeTimes: resizeNudgeTimes(nudgeTimes, count) });
  }

  function setTime(changedIndex, newTime) {
    const times = nudgeTimes.map((time, index) => (index === changedIndex ? newTime : time));
    onChange({ ...value, nudgeTimes: times });
  }

  return (
    <>
      <ListGroup>
        <SwitchRow
          icon="notifications-outline"
          title={t('nudges.title')}
          isOn={isOn}
          onChange={(isNowOn) => setTimeCount(isNowOn ? 1 : 0)}
        />
        {isOn && (
          <SwitchRow
            icon="repeat-outline"
            title={t('nudges.times.twiceDaily')}
            isOn={isTwiceDaily}
            onChange={(isNowOn) => setTimeCount(isNowOn ? 2 : 1)}
          />
        )}
        {nudgeTimes.map((time, index) => (
          <DateTimeRow
            key={index}
            mode="time"
            title={t(index === 0 ? 'nudges.times.first' : 'nudges.times.second')}
            value={time}
            onChange={(newTime) => setTime(index, newTime)}
          />
        ))}
      </ListGroup>
      {isTwiceDaily && nudgeTimes[0] === nudgeTimes[1] && (
        <Banner tone="info" icon="time-outline" message={t('nudges.times.same')} />
      )}
      {isOn && (
        <NudgeStylePicker
          nudgeStyle={nudgeStyle}
          previewTime={nudgeTimes[0]}
          onChange={(newStyle) => onChange({ ...value, nudgeStyle: newStyle })}
        />
      )}
    </>
  );
}
