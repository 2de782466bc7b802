// The base of every control: a button role and the platform's press feedback.

import { TouchableRipple } from 'react-native-paper';

/** Takes the props of Pressable; `role` is "button" unless given. */
export default function Touchable({ children, ...pressableProps }) {
  return (
    <TouchableRipple role="button" borderless {...pressableProps}>
      <>{children}</>
    </TouchableRipple>
  );
}
