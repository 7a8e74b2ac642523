import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

// Leaves room for the error under the field being typed in.
const ROOM_ABOVE_KEYBOARD = 56;

export default function KeyboardScroll(props) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={ROOM_ABOVE_KEYBOARD}
      {...props}
      keyboardShouldPersistTaps="handled"
    />
  );
}
