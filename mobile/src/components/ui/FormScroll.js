import { StyleSheet } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-aware-scroll-view";
import { GUTTER } from "../../constants/theme";

// Leaves room for the error under the field being typed in.
const ROOM_ABOVE_KEYBOARD = 32;

export default function FormScroll(props) {
  return (
    <KeyboardAwareScrollView
      enableOnAndroid
      enableResetScrollToCoords={false}
      extraScrollHeight={ROOM_ABOVE_KEYBOARD}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ content: { padding: GUTTER, paddingBottom: 32, gap: GUTTER } });
