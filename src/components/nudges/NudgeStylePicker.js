import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '../../hooks/useServices.js';
import { getEffectiveStyle } from '../../services/nudges/nudgePreference.js';
import { Banner, ListGroup, RadioRow, SectionHeader } from '../ui/index.js';
import { NudgePreview } from './NudgePreview.js';

const STYLES = ['discreet', 'detailed'];

export function NudgeStylePicker({ nudgeStyle, previewTime, onChange }) {
  const { t } = useTranslation();
  const { userPreferences } = useServices();
  const isFaceLockOn = useStore(userPreferences.store, (state) => state.isFaceLockOn === true);
  const effectiveStyle = getEffectiveStyle({ nudgeStyle, isFaceLockOn });
  return (
    <>
      <SectionHeader title={t('nudges.style.title')} />
      <NudgePreview nudgeStyle={effectiveStyle} localTime={previewTime} />
      <ListGroup role="radiogroup" aria-label={t('nudges.style.title')}>
        {STYLES.map((style) => (
          <RadioRow
            key={style}
            title={t(`nudges.style.${style}`)}
            subtitle={t(`nudges.style.${style}Hint`)}
            isSelected={style === effectiveStyle}
            isDisabled={isFaceLockOn && style === 'detailed'}
            onPress={() => onChange(style)}
          />
        ))}
      </ListGroup>
      {isFaceLockOn && (
        <Banner tone="info" icon="lock-closed-outline" message={t('nudges.style.faceLock')} />
      )}
    </>
  );
}
