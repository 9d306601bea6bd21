import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Icon } from './Icon';

/** Ends a row that is itself the checkbox. */
export function CheckMark({ checked }: { checked: boolean }) {
  return (
    <Icon glyph={checked ? CircleCheck : Circle} size={24} tone={checked ? 'brand' : 'control'} />
  );
}
