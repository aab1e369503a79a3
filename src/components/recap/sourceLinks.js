function getLineLink({ sessionId, startSec }) {
  return `/session/${sessionId}?atSec=${startSec}&view=transcript`;
}

const LINK_BUILDERS = {
  sessions: ({ id }) => `/session/${id}`,
  keyMoments: getLineLink,
  transcripts: getLineLink,
  reflections: ({ id }) => `/reflection/${id}`,
  homework: ({ id }) => `/homework/${id}`,
  moodEntries: ({ localDate }) => `/mood-day/${localDate}`,
  topics: ({ id }) => `/topics/${id}`,
};

/** Returns the route of the record behind a recap line, a timeline entry or a search result. */
export function getSourceLink({ collection, record }) {
  return LINK_BUILDERS[collection](record);
}
