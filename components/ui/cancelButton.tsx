import { Button } from "./button";

export function CancelButton({ onPress }: { onPress(): void }) {
  return (
    <Button label="Cancel" variant="link" size="small" onPress={onPress} />
  );
}
