import { useState } from 'react';
import { useRecord } from './useRecords.js';

/**
 * Like `useRecord`, but keeps the version that was first loaded. A form therefore keeps its typed
 * text when another phone edits or deletes the record.
 */
export function useOpenedRecord(collection, id) {
  const record = useRecord(collection, id);
  const [openedRecord, setOpenedRecord] = useState(null);
  const isOpened = openedRecord !== null && openedRecord.id === id;
  if (record && !isOpened) setOpenedRecord(record);
  return isOpened ? openedRecord : record;
}
