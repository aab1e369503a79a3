import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useServices } from '../../hooks/useServices.js';
import { Banner, SkeletonCard } from '../ui/index.js';
import { LastTimeCard } from './LastTimeCard.js';

function Notice({ name, ...props }) {
  const { t } = useTranslation();
  return (
    <Banner title={t(`recap.${name}.title`)} message={t(`recap.${name}.message`)} {...props} />
  );
}

/** The generated part of a recap, or the reason why it is missing. */
export function RecapSummary({ view }) {
  const { t } = useTranslation();
  const { recaps } = useServices();
  const isOnline = useIsOnline();
  const hasFailed = useStore(recaps.store, (state) => state.hasFailed);
  const failureNotice = hasFailed && isOnline && (
    <Notice name="failed" action={{ label: t('common.retry'), onPress: recaps.refresh }} />
  );

  if (!view.isGenerated) {
    if (!isOnline) return <Notice name="offline" tone="info" icon="cloud-offline-outline" />;
    return failureNotice || <SkeletonCard lineWidths={['24%', '100%', '86%', '48%']} />;
  }
  return (
    <>
      {failureNotice}
      {view.hasUnreadySession && (
        <Banner tone="info" icon="hourglass-outline" message={t('recap.unreadySession')} />
      )}
      {!view.hasUnreadySession && !view.hasNewData && (
        <Notice name="nothingNew" tone="info" icon="leaf-outline" />
      )}
      {view.summary !== null && (
        <LastTimeCard summary={view.summary} highlights={view.highlights} />
      )}
    </>
  );
}
