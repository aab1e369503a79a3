import { Icon } from './Icon.js';
import { ListRow } from './ListRow.js';

/** One choice in a ListGroup with the role `radiogroup`. */
export function RadioRow({ isSelected, ...props }) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      trailing={
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={26}
          color={isSelected ? 'primary' : 'controlBorder'}
        />
      }
      {...props}
    />
  );
}
