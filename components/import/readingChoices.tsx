import { useState } from "react";

import { Button } from "@/components/ui/button";
import { Segmented } from "@/components/ui/segmented";
import { Column, Row } from "@/components/ui/stack";
import { SwitchRow } from "@/components/ui/switchRow";
import { Caption } from "@/components/ui/text";
import type { Preview } from "@/hooks/useImport";
import type { Unit } from "@/lib/import/lengths";
import type { Choices, Shape } from "@/lib/import/read";
import type { TableLayout } from "@/lib/import/table";
import { OptionPicker } from "./optionPicker";

const SHAPES = [
  { value: "table", label: "Table" },
  { value: "list", label: "List" },
] as const;

const NO_COLUMN = "none";

type Props = {
  preview: Preview;
  choices: Choices;
  onChange(change: Choices): void;
};

/** The reader's guesses, each of which can be changed. */
export function ReadingChoices(props: Props) {
  const { preview, onChange } = props;
  return (
    <>
      <Segmented<Shape>
        label="Read as"
        options={SHAPES}
        value={preview.layout ? "table" : "list"}
        onChange={(shape) => onChange({ shape })}
      />
      {preview.layout ? (
        <ColumnChoices {...props} layout={preview.layout} />
      ) : (
        <SwitchRow
          label="Swap title and artist"
          hint={preview.isArtistFirst ? "Artist - Title" : "Title - Artist"}
          value={preview.isArtistFirst ?? false}
          onChange={(isArtistFirst) => onChange({ isArtistFirst })}
        />
      )}
    </>
  );
}

function ColumnChoices({
  preview,
  choices,
  layout,
  onChange,
}: Props & { layout: TableLayout }) {
  const { FIELDS, FIELD_LABELS, UNIT_LABELS, words } = preview.importer;
  const [isOpen, setIsOpen] = useState(false);
  const columns: [string, string][] = [
    [NO_COLUMN, "None"],
    ...layout.columnNames.map((name, index): [string, string] => [
      `${index}`,
      name,
    ]),
  ];
  return (
    <>
      <Row>
        <Column fills>
          <Caption>{words.layoutWords(layout)}</Caption>
        </Column>
        <Button
          label="Columns"
          variant="outline"
          size="small"
          aria-expanded={isOpen}
          onPress={() => setIsOpen(!isOpen)}
        />
      </Row>
      {isOpen && (
        <Row wraps gap={12}>
          {FIELDS.map((field) => (
            <OptionPicker
              key={field}
              label={`${FIELD_LABELS[field]} column`}
              options={columns}
              value={`${layout.mapping[field] ?? NO_COLUMN}`}
              onChange={(column) =>
                onChange({
                  mapping: {
                    ...choices.mapping,
                    [field]: column === NO_COLUMN ? null : Number(column),
                  },
                  unit: field === "length" ? undefined : choices.unit,
                })
              }
            />
          ))}
          <OptionPicker
            label="Lengths are in"
            options={Object.entries(UNIT_LABELS)}
            value={layout.unit}
            onChange={(unit) => onChange({ unit: unit as Unit })}
          />
        </Row>
      )}
    </>
  );
}
