import { ListRow } from './ListRow.js';

/** The last row of a form or detail screen, which deletes its record. */
export function DeleteRow({ title, onPress }) {
  return (
    <ListRow icon="trash-outline" title={title} isDestructive trailing={null} onPress={onPress} />
  );
}
