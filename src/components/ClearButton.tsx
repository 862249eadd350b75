import type { ReactElement } from 'react';
import IconButton from './IconButton';
import type { TouchableProps } from './Touchable';

/** Empties the field that it stands in. */
export default function ClearButton(
  props: TouchableProps & { label: string },
): ReactElement {
  return (
    <IconButton icon="close-circle" size={20} color="mutedText" {...props} />
  );
}
