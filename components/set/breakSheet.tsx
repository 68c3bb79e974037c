import { Button } from "@/components/ui/button";
import { DurationField, Field } from "@/components/ui/field";
import { Scroll } from "@/components/ui/scroll";
import { Sheet } from "@/components/ui/sheet";
import { useForm } from "@/hooks/useForm";
import { breakForm, type NewBreak } from "@/lib/input/setForm";
import { UNLABELLED_BREAK } from "@/lib/records/entry";

type Props = { onAdd(fields: NewBreak): void; onClose(): void };

export function BreakSheet({ onAdd, onClose }: Props) {
  const form = useForm(breakForm, { breakLabel: "", plannedSec: "" });

  function add() {
    const fields = form.submit();
    if (!fields) return;
    onAdd(fields);
    onClose();
  }

  return (
    <Sheet
      title="New break"
      action={<Button label="Add" onPress={add} />}
      onClose={onClose}
    >
      <Scroll>
        <Field
          label="Label"
          placeholder={UNLABELLED_BREAK}
          {...form.field("breakLabel")}
        />
        <DurationField
          label="Duration"
          schema={breakForm.shape.plannedSec}
          {...form.field("plannedSec")}
        />
      </Scroll>
    </Sheet>
  );
}
