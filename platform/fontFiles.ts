import { DMSans_400Regular } from "@expo-google-fonts/dm-sans/400Regular";
import { DMSans_600SemiBold } from "@expo-google-fonts/dm-sans/600SemiBold";
import { IBMPlexMono_500Medium } from "@expo-google-fonts/ibm-plex-mono/500Medium";

import { FONT_NAMES } from "@/constants/theme";

export const FONT_FILES = {
  [FONT_NAMES.regular]: DMSans_400Regular,
  [FONT_NAMES.strong]: DMSans_600SemiBold,
  [FONT_NAMES.mono]: IBMPlexMono_500Medium,
};
