import { Chivo_700Bold } from "@expo-google-fonts/chivo/700Bold";
import { Chivo_900Black } from "@expo-google-fonts/chivo/900Black";
import { Manrope_500Medium } from "@expo-google-fonts/manrope/500Medium";
import { Manrope_700Bold } from "@expo-google-fonts/manrope/700Bold";
import { Manrope_800ExtraBold } from "@expo-google-fonts/manrope/800ExtraBold";

export const FONT_FILES = {
  Chivo_700Bold,
  Chivo_900Black,
  Manrope_500Medium,
  Manrope_700Bold,
  Manrope_800ExtraBold,
};
