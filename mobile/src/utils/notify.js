import Toast from "react-native-toast-message";
import { failureText } from "./failureText";

const show = (type, text1, text2) =>
  Toast.show({ type, text1, text2, visibilityTime: text2 ? 6000 : 3500 });

export const notify = {
  success: (title, detail) => show("success", title, detail),
  failure: (error) => show("error", failureText(error)),
};
