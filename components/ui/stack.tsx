import { View, type ViewProps, type ViewStyle } from "react-native";

type Props = ViewProps & {
  gap?: number;
  /** Takes the room that is left, and lets long text inside it shorten. */
  fills?: boolean;
  wraps?: boolean;
  align?: ViewStyle["alignItems"];
};

export function Column({ gap, fills, wraps, align, style, ...props }: Props) {
  const layout: ViewStyle = {
    gap,
    flex: fills ? 1 : undefined,
    flexWrap: wraps ? "wrap" : undefined,
    alignItems: align,
  };
  return <View style={[layout, style]} {...props} />;
}

export function Row({ gap = 8, align = "center", style, ...props }: Props) {
  return (
    <Column
      gap={gap}
      align={align}
      style={[{ flexDirection: "row" }, style]}
      {...props}
    />
  );
}
