import { Text, View, type TextProps } from "react-native";

import { FONTS, PALETTES } from "@/constants/theme";
import { fitText, LINE_HEIGHT, type TextBox } from "@/lib/stage/fitText";

type Props = TextProps & {
  font?: keyof typeof FONTS;
  color?: string;
};

/** The layout has already applied as much of the system's text size as fits. */
export function StageText({
  size,
  font = "strong",
  color = PALETTES.stage.foreground,
  style,
  ...props
}: Props & { size: number }) {
  return (
    <Text
      allowFontScaling={false}
      style={[
        {
          color,
          fontFamily: FONTS[font],
          fontSize: size,
          lineHeight: Math.floor(size * LINE_HEIGHT),
          userSelect: "none",
        },
        style,
      ]}
      {...props}
    />
  );
}

/** Text as large as its box allows. The box keeps its height when empty. */
export function FittedText({
  text,
  box,
  sits = "flex-start",
  ...props
}: Props & {
  text: string;
  box: TextBox;
  sits?: "flex-start" | "center" | "flex-end";
}) {
  const { fontSize, lines } = fitText(text, box);
  return (
    <View style={{ height: box.height, justifyContent: sits }}>
      <StageText size={fontSize} numberOfLines={lines} {...props}>
        {text.replace(/\s+/g, " ")}
      </StageText>
    </View>
  );
}
