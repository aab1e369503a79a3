const LINK_BUILDERS = {
  sessions: ({ id }) => `/session/${id}`,
  keyMoments: ({ sessionId, startSec }) =>
    `/session/${sessionId}?atSec=${startSec}&view=transcript`,
  reflections: ({ id }) => `/reflection/${id}`,
  homework: ({ id }) => `/homework/${id}`,
  moodEntries: ({ localDate }) => `/mood-day/${localDate}`,
  topics: ({ id }) => `/topics/${id}`,
};

/** Returns the route of the record behind a line of the recap. */
export function getSourceLink({ collection, record }) {
  return LINK_BUILDERS[collection](record);
}
