import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";

import { ICON_FONT } from "@/components/ui/icon";
import { fonts } from "@/theme.config";

export const FONTS = {
  [fonts.regular]: Inter_400Regular,
  [fonts.strong]: Inter_600SemiBold,
  [fonts.heavy]: Inter_700Bold,
  ...ICON_FONT,
};
