import { useId } from "react";
import {
  StyleSheet,
  View,
  type PressableStateCallbackType,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import type { LucideIcon } from "lucide-react-native";

import { RADII, TOUCH_SIZE, type ColorName } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";
import { Pressable, type PressableProps } from "./pressable";
import { Text } from "./text";

type Look = { text: ColorName; fill?: ColorName; border?: ColorName };

const VARIANTS = {
  primary: { fill: "primary", text: "onPrimary" },
  secondary: { fill: "secondary", text: "onSecondary" },
  destructive: { fill: "destructive", text: "onDestructive" },
  outline: { border: "inputBorder", text: "foreground" },
  danger: { border: "inputBorder", text: "destructive" },
  ghost: { text: "onMuted" },
  link: { text: "link" },
} satisfies Record<string, Look>;

const PRESSED: Look = { fill: "accent", text: "onAccent" };

export type ButtonProps = Omit<PressableProps, "style" | "children"> & {
  /** Also the accessible name. At the `icon` size it is only that. */
  label: string;
  /** What it acts on, under the label, on one line. */
  detail?: string;
  icon?: LucideIcon;
  variant?: keyof typeof VARIANTS;
  size?: "default" | "small" | "icon";
  /** A size that the system's text size does not change. */
  fixedTextSize?: number;
  /** A longer label ends in an ellipsis. */
  numberOfLines?: number;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  detail,
  icon,
  variant = "primary",
  size = "default",
  fixedTextSize,
  numberOfLines,
  style,
  ...props
}: ButtonProps) {
  const colors = useColors();
  const detailId = useId();
  const look: Look = VARIANTS[variant];
  // Under a pointer, a filled button fades a little, and any other one fills.
  const lookWhen = ({ pressed, hovered }: PressableStateCallbackType): Look =>
    pressed
      ? PRESSED
      : hovered && !look.fill
        ? { ...look, fill: "muted" }
        : look;

  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityHint={detail}
      aria-describedby={detail && detailId}
      {...props}
      style={(state) => {
        const { fill, border } = lookWhen(state);
        return [
          styles.base,
          styles[size],
          {
            backgroundColor: fill && colors[fill],
            borderColor: border ? colors[border] : "transparent",
            outlineColor: colors.link,
          },
          state.hovered && look.fill && styles.hovered,
          props.disabled && styles.disabled,
          style,
        ];
      }}
    >
      {(state) => (
        <Face
          icon={icon}
          label={label}
          detail={detail}
          detailId={detailId}
          size={size}
          fixedTextSize={fixedTextSize}
          numberOfLines={numberOfLines}
          tone={lookWhen(state).text}
        />
      )}
    </Pressable>
  );
}

type FaceProps = Pick<
  ButtonProps,
  "icon" | "label" | "detail" | "size" | "fixedTextSize" | "numberOfLines"
>;

/** A component of its own, so that a press or a lock does not redraw the icon. */
function Face(props: FaceProps & { tone: ColorName; detailId: string }) {
  const { icon: Icon, label, detail, size, fixedTextSize, tone } = props;
  const color = useColors()[tone];
  const text = size !== "icon" && (
    <Text
      variant={size === "small" ? "label" : "strong"}
      tone={tone}
      numberOfLines={props.numberOfLines}
      allowFontScaling={!fixedTextSize}
      style={[styles.label, !!fixedTextSize && { fontSize: fixedTextSize }]}
    >
      {label}
    </Text>
  );
  return (
    <>
      {Icon && <Icon size={fixedTextSize ?? 20} color={color} aria-hidden />}
      {detail === undefined ? (
        text
      ) : (
        <View style={styles.lines}>
          {text}
          <Text
            id={props.detailId}
            testID="button-detail"
            variant="small"
            tone={tone}
            numberOfLines={1}
            allowFontScaling={!fixedTextSize}
            style={styles.detail}
          >
            {detail}
          </Text>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  base: {
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    borderWidth: 1,
    borderRadius: RADII.medium,
  },
  default: { paddingHorizontal: 16 },
  small: { paddingHorizontal: 8 },
  icon: {},
  lines: { flex: 1, alignItems: "flex-start" },
  detail: { maxWidth: "100%", userSelect: "none" },
  hovered: { opacity: 0.9 },
  disabled: { opacity: 0.5 },
  label: { flexShrink: 1, textAlign: "center", userSelect: "none" },
});
