import FileUp from "lucide-react-native/icons/file-up";

import { Button } from "@/components/ui/button";
import { Field, FieldError } from "@/components/ui/field";
import { Column, Row } from "@/components/ui/stack";
import { Caption } from "@/components/ui/text";
import { UNTIMED_SONG } from "@/constants/limits";
import type { ImportState } from "@/hooks/useImport";

const EXAMPLE = "1. Harbour Lights (Em)\n2. Low Tide - Ferry 3:50";

export function ImportSource({ state }: { state: ImportState }) {
  const { isFile, choose, preview, refusal } = state;
  return (
    <>
      <Field
        label="Paste a list"
        multiline
        autoCorrect={false}
        placeholder={
          isFile ? "Showing your file. Paste here to replace it." : EXAMPLE
        }
        style={{ height: 96 }}
        value={state.pasted}
        onChangeText={state.paste}
      />
      <Row gap={12} align="flex-end">
        <Button
          label="Choose file"
          icon={FileUp}
          variant="outline"
          size="small"
          style={{ flex: 1 }}
          onPress={() => choose.run()}
        />
        <Column fills>
          <Field
            label="Default length"
            variant="duration"
            {...state.defaultLength}
          />
        </Column>
      </Row>
      <FieldError message={refusal} />
      {!preview && (
        <Caption>
          Paste a message or a spreadsheet’s cells, or choose a CSV or text
          file. A song with no length gets the default, and the tag “
          {UNTIMED_SONG.tag}”.
        </Caption>
      )}
    </>
  );
}
