import { RADII } from "@/constants/theme";
import { Button, type ButtonProps } from "./button";

export function Chip(props: ButtonProps) {
  return (
    <Button
      variant="outline"
      size="small"
      numberOfLines={1}
      style={{
        borderRadius: RADII.pill,
        paddingHorizontal: 16,
        maxWidth: 260,
        flexShrink: 1,
      }}
      {...props}
    />
  );
}
