import { z } from 'zod';
import {
  createTextSchema,
  idSchema,
  instantSchema,
  localDateSchema,
  localTimeSchema,
  timeZoneSchema,
} from './fieldSchemas.js';
import {
  MAX_LABEL_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_NUDGES_PER_DAY,
  MAX_REFLECTION_LENGTH,
  MAX_SESSION_SEC,
  MAX_SHORT_TEXT_LENGTH,
} from './limits.js';

/** From the lowest mood to the highest. */
export const MOOD_FACES = ['awful', 'low', 'okay', 'good', 'great'];
export const RECURRENCES = ['none', 'weekly', 'biweekly'];

const labelSchema = createTextSchema(MAX_LABEL_LENGTH);
const shortTextSchema = createTextSchema(MAX_SHORT_TEXT_LENGTH);
const offsetSchema = z
  .number()
  .min(0)
  .max(MAX_SESSION_SEC + 1);

/** Marks a field that may be null and is null when a new record omits it. */
function allowNull(schema) {
  return schema.nullable().default(null);
}

/**
 * The synchronized collections, in pull order. `profile` is the document `users/{uid}`, and the
 * others are its subcollections.
 *
 * - `ownerFields`: the fields that the owner may write. firebase/firestore.rules enforces them.
 * - `textFields`: text of which both versions are kept when two phones edit it.
 * - `conflictSeparator`: joins the two versions in one field. Without it, the second version
 *   becomes a new record.
 * - `isCreatedByServer`: the owner can edit a document but not create it.
 * - `deleteFunction`: the Cloud Function that deletes a document and what derives from it.
 */
export const COLLECTIONS = {
  profile: {
    ownerFields: {
      timeZone: timeZoneSchema,
      haptics: z.boolean(),
      nudgeTimes: z.array(localTimeSchema).max(MAX_NUDGES_PER_DAY),
      nudgeStyle: z.enum(['discreet', 'detailed']),
      dismissedGeneralPromptIds: z.array(idSchema).max(100),
      disclaimerAckAt: instantSchema,
      onboardedAt: instantSchema,
    },
    textFields: [],
    isCreatedByServer: true,
  },
  appointments: {
    ownerFields: {
      therapistLabel: labelSchema,
      startDate: localDateSchema,
      startTime: localTimeSchema,
      recurrence: z.enum(RECURRENCES),
      endDate: allowNull(localDateSchema),
      skippedDates: z.array(localDateSchema).max(1_000).default([]),
      breakStartDate: allowNull(localDateSchema),
      breakEndDate: allowNull(localDateSchema),
      movedFromId: allowNull(idSchema),
      movedFromDate: allowNull(localDateSchema),
      createdAt: instantSchema,
    },
    textFields: [],
  },
  sessions: {
    ownerFields: {
      title: labelSchema,
      canResurface: z.boolean(),
      isCrisisCardDismissed: z.boolean(),
    },
    textFields: ['title'],
    conflictSeparator: ' / ',
    isCreatedByServer: true,
    deleteFunction: 'deleteSession',
  },
  keyMoments: {
    ownerFields: {
      sessionId: idSchema,
      startSec: offsetSchema,
      quote: shortTextSchema,
      note: shortTextSchema,
      source: z.enum(['analysis', 'marker', 'transcript']),
      rank: z.number().int().min(0).max(10_000),
      bringUpAt: allowNull(instantSchema),
      createdAt: instantSchema,
    },
    textFields: ['quote', 'note'],
  },
  topics: {
    ownerFields: { name: labelSchema, color: z.string().regex(/^#[0-9A-F]{6}$/) },
    textFields: [],
  },
  topicMentions: {
    ownerFields: {
      topicId: idSchema,
      sourceType: z.enum(['session', 'reflection']),
      sourceId: idSchema,
      at: instantSchema,
    },
    textFields: [],
  },
  prompts: {
    ownerFields: { dismissed: z.boolean() },
    textFields: [],
    isCreatedByServer: true,
  },
  reflections: {
    ownerFields: {
      body: createTextSchema(MAX_REFLECTION_LENGTH),
      kind: z.enum(['reflection', 'sessionNote']).default('reflection'),
      promptId: allowNull(idSchema),
      appointmentId: allowNull(idSchema),
      bringUpAt: allowNull(instantSchema),
      createdAt: instantSchema,
      updatedAt: instantSchema,
    },
    textFields: ['body'],
  },
  homework: {
    ownerFields: {
      text: shortTextSchema,
      status: z.enum(['suggested', 'open', 'done', 'dismissed']),
      dueDate: allowNull(localDateSchema),
      doneAt: allowNull(instantSchema),
      sessionId: allowNull(idSchema),
      startSec: allowNull(offsetSchema),
      createdAt: instantSchema,
    },
    textFields: ['text'],
  },
  moodEntries: {
    ownerFields: {
      face: z.enum(MOOD_FACES),
      note: allowNull(createTextSchema(MAX_NOTES_LENGTH)),
      at: instantSchema,
      localDate: localDateSchema,
    },
    textFields: ['note'],
    conflictSeparator: '\n\n',
  },
  recaps: {
    ownerFields: {
      appointmentId: idSchema,
      occurrenceDate: localDateSchema,
      userNotes: createTextSchema(MAX_NOTES_LENGTH),
    },
    textFields: ['userNotes'],
    conflictSeparator: '\n\n',
  },
};

export const COLLECTION_NAMES = Object.keys(COLLECTIONS);
