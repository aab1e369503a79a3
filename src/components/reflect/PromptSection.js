import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenPrompts } from '../../hooks/reflect/usePrompts.js';
import { useAction } from '../../hooks/useAction.js';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard.js';
import { useFeedback } from '../../hooks/useFeedback.js';
import { useServices } from '../../hooks/useServices.js';
import { Banner, SectionHeader, SkeletonCard } from '../ui/index.js';
import { PromptCard } from './PromptCard.js';

const COLLAPSED_COUNT = 3;

export function PromptSection() {
  const { t } = useTranslation();
  const { prompts } = useServices();
  const { showToast } = useFeedback();
  const openPrompts = useOpenPrompts();
  const [isExpanded, setIsExpanded] = useState(false);
  const [restorePrompt] = useAction((promptId) => prompts.setDismissed(promptId, false));
  const [dismissPrompt] = useAction(async (promptId) => {
    await prompts.setDismissed(promptId, true);
    const action = { label: t('common.undo'), onPress: () => restorePrompt(promptId) };
    showToast({ message: t('reflect.prompt.dismissed'), action });
  });
  const handleDismiss = useDoubleTapGuard(dismissPrompt);

  if (openPrompts === undefined) return <SkeletonCard />;
  if (openPrompts.length === 0) {
    return <Banner tone="info" icon="sparkles-outline" message={t('reflect.prompt.noneOpen')} />;
  }
  const titleKey = openPrompts[0].sourceSessionId ? 'sessionPrompts' : 'generalPrompts';
  const toggleAction = {
    label: t(isExpanded ? 'reflect.prompt.showFewer' : 'common.seeAll'),
    onPress: () => setIsExpanded(!isExpanded),
  };
  return (
    <>
      <SectionHeader
        title={t(`reflect.sections.${titleKey}`)}
        action={openPrompts.length > COLLAPSED_COUNT ? toggleAction : undefined}
      />
      {(isExpanded ? openPrompts : openPrompts.slice(0, COLLAPSED_COUNT)).map((prompt) => (
        <PromptCard key={prompt.id} prompt={prompt} onDismiss={handleDismiss} />
      ))}
    </>
  );
}
