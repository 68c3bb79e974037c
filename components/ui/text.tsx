import { Text as NativeText, StyleSheet, type TextProps } from "react-native";

import { FONTS, type ColorName } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";

const variants = StyleSheet.create({
  title: { fontFamily: FONTS.strong, fontSize: 26, letterSpacing: -0.5 },
  heading: { fontFamily: FONTS.strong, fontSize: 19, letterSpacing: -0.2 },
  strong: { fontFamily: FONTS.strong, fontSize: 16 },
  label: { fontFamily: FONTS.strong, fontSize: 14 },
  body: { fontFamily: FONTS.regular, fontSize: 16 },
  small: { fontFamily: FONTS.regular, fontSize: 14 },
  figure: { fontFamily: FONTS.mono, fontSize: 20 },
  mono: { fontFamily: FONTS.mono, fontSize: 15 },
  smallMono: { fontFamily: FONTS.mono, fontSize: 13 },
});

/** In a browser, an unbroken word would otherwise widen its row. */
const SHRINKS = { minWidth: 0, maxWidth: "100%" } as const;

type Props = TextProps & { variant?: keyof typeof variants; tone?: ColorName };

export function Text({
  variant = "body",
  tone = "foreground",
  style,
  ...props
}: Props) {
  const color = useColors()[tone];
  return (
    <NativeText
      style={[variants[variant], SHRINKS, { color }, style]}
      {...props}
    />
  );
}

export function Heading({ level = 2, ...props }: Props & { level?: 1 | 2 }) {
  return (
    <Text variant="heading" role="heading" aria-level={level} {...props} />
  );
}

/** Secondary information. */
export function Caption(props: Props) {
  return <Text variant="small" tone="onMuted" {...props} />;
}
