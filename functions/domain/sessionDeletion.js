/** Homework in these statuses outlives its session, on the phone and on the server. */
export const ACCEPTED_HOMEWORK_STATUSES = ['open', 'done'];

/** Replaces the generated fields of a recap that drew on a deleted session. */
export const EMPTY_RECAP_FIELDS = { summary: null, bringUp: [], sessionIds: [], generatedAt: null };
