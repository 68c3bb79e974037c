import { useState, type ReactNode } from "react";
import Trash from "lucide-react-native/icons/trash";

import { Button, type ButtonProps } from "./button";

type Props = Pick<ButtonProps, "size" | "accessibilityHint"> & {
  confirmation(close: () => void): ReactNode;
};

/** A Delete button, and the question that it leads to. */
export function DeleteButton({ confirmation, ...button }: Props) {
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Button
        label="Delete"
        icon={Trash}
        variant={button.size === "icon" ? "ghost" : "danger"}
        onPress={() => setIsAsking(true)}
        {...button}
      />
      {isAsking && confirmation(() => setIsAsking(false))}
    </>
  );
}
