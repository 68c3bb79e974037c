import { Button } from "@/components/ui/button";
import { FailureNotice } from "@/components/ui/failureNotice";
import { DurationField, Field } from "@/components/ui/field";
import { Scroll } from "@/components/ui/scroll";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useSplitEditor } from "@/hooks/useHistory";
import { formatDuration } from "@/lib/format";
import { splitForm } from "@/lib/input/correctionForm";
import type { ReviewedEntry } from "@/lib/records/history";
import type { Split } from "@/lib/split";

type Props = { split: Split; onClose(): void };

const named = ({ number, title }: ReviewedEntry) => `${number}. ${title}`;
const took = (entry: ReviewedEntry) => formatDuration(entry.effectiveSec ?? 0);

export function SplitSheet({ split, onClose }: Props) {
  const { first, second } = split;
  const { fields, save } = useSplitEditor(split, onClose);
  const schema = splitForm.shape.firstSec;
  return (
    <Sheet
      title="Split"
      action={<Button label="Save" onPress={() => save.run()} />}
      onClose={onClose}
    >
      <FailureNotice failure={save.failure} />
      <Scroll>
        <Text>
          These two were recorded as {took(first)} and {took(second)}. Here
          their {formatDuration(split.totalSec)} is divided as they were
          planned. Save adds a correction to each.
        </Text>
        <DurationField label={named(first)} schema={schema} {...fields.first} />
        <DurationField
          label={named(second)}
          schema={schema}
          {...fields.second}
        />
        <Field label="Reason" {...fields.reason} />
      </Scroll>
    </Sheet>
  );
}
