/** For each theme, the themes that tend to come up with it and so make its weak cues credible. */
export const SUPPORTING_THEME_IDS = {
  anxiety: ['stress', 'sleep', 'trauma', 'perfectionism', 'self_esteem', 'depression', 'health'],
  depression: ['loneliness', 'self_esteem', 'grief', 'motivation', 'anxiety', 'sleep', 'guilt'],
  stress: ['work', 'school', 'money', 'anxiety', 'life_changes'],
  anger: ['conflict', 'stress'],
  loneliness: ['friendship', 'breakup', 'grief'],
  self_esteem: ['guilt', 'loneliness', 'boundaries', 'depression'],
  relationship: ['conflict'],
  intimacy: ['relationship', 'identity'],
  breakup: ['relationship'],
  family: ['conflict', 'grief'],
  parenting: ['family'],
  friendship: ['loneliness', 'conflict', 'boundaries', 'school'],
  habits: ['addiction', 'motivation', 'anger'],
};

/** For each broad theme, the themes that are part of it. It needs no cue of its own beside them. */
export const NARROWER_THEME_IDS = {
  relationship: ['intimacy', 'breakup'],
  family: ['parenting'],
  self_esteem: ['body_image', 'perfectionism'],
};
