import { COLLECTIONS } from 'afterword-functions/domain/collections';
import { describeSchemaError } from 'afterword-functions/domain/fieldSchemas';
import { z } from 'zod';

const schemasByCollection = new Map();

function getSchema(collection) {
  if (!schemasByCollection.has(collection)) {
    schemasByCollection.set(collection, z.strictObject(COLLECTIONS[collection].ownerFields));
  }
  return schemasByCollection.get(collection);
}

function throwInvalidFields(collection, description) {
  throw new TypeError(`Invalid ${collection} fields. ${description}`);
}

/** Validates the fields of a new record and fills in the defaults. */
export function parseNewFields(collection, fields) {
  const result = getSchema(collection).safeParse(fields);
  if (!result.success) throwInvalidFields(collection, describeSchemaError(result.error));
  return result.data;
}

export function assertValidChanges(collection, changes) {
  for (const [field, value] of Object.entries(changes)) {
    const schema = COLLECTIONS[collection].ownerFields[field];
    if (!schema) throwInvalidFields(collection, `${field}: is not writable by the owner`);
    if (value === undefined) throwInvalidFields(collection, `${field}: must not be undefined`);
    const { error } = schema.safeParse(value);
    if (error) throwInvalidFields(collection, `${field}: ${error.issues[0].message}`);
  }
}

export function pickFields(record, fields) {
  return Object.fromEntries(
    fields.filter((field) => field in record).map((field) => [field, record[field]]),
  );
}

export function pickOwnerFields(collection, record) {
  return pickFields(record, Object.keys(COLLECTIONS[collection].ownerFields));
}
