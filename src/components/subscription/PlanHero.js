import { useTranslation } from 'react-i18next';
import { usePlan } from '../../hooks/usePlan.js';
import { HeroCard, Text } from '../ui/index.js';
import { PlusHero } from './PlusHero.js';
import { usePlanText } from './usePlanText.js';

/** The top of the plan screen: the plan's name and what it includes. */
export function PlanHero() {
  const { t } = useTranslation();
  const { isPlus, isUnverified, status } = usePlan();
  const { name, detail } = usePlanText();
  if (isPlus || isUnverified) return <PlusHero label={detail} title={name} />;
  return (
    <HeroCard>
      {status !== null && (
        <Text role="none" variant="sectionLabel" color="onHero">
          {detail}
        </Text>
      )}
      <Text variant="title" color="onHero">
        {name}
      </Text>
      <Text color="onHero">{t('subscription.plan.freeDescription')}</Text>
    </HeroCard>
  );
}
