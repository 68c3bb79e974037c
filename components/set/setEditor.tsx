import { useState } from "react";
import { router } from "expo-router";
import ClipboardPaste from "lucide-react-native/icons/clipboard-paste";
import Coffee from "lucide-react-native/icons/coffee";
import Plus from "lucide-react-native/icons/plus";
import Share2 from "lucide-react-native/icons/share-2";

import { ImportSheet } from "@/components/import/importSheet";
import { EditorScreen } from "@/components/shell/editorScreen";
import { Button } from "@/components/ui/button";
import { FieldError } from "@/components/ui/field";
import { Column, Row } from "@/components/ui/stack";
import { useSetEditor } from "@/hooks/useSetEditor";
import type { SetToEdit } from "@/hooks/useSets";
import { parseTime } from "@/lib/input/eventDate";
import { BreakSheet } from "./breakSheet";
import { EntryList } from "./entryList";
import { EventFields, SetFields } from "./setFields";
import { SetFooter } from "./setFooter";
import { SongPicker } from "./songPicker";

const leave = () => router.dismissTo("/sets");

export function SetEditor({ opened }: { opened: SetToEdit | null }) {
  const editor = useSetEditor(opened, leave);
  const { form, entries } = editor;
  const [sheet, setSheet] = useState<"song" | "break" | "list" | null>(null);
  const closeSheet = () => setSheet(null);
  const adder = {
    variant: "outline",
    size: "small",
    disabled: entries.limitMessage !== undefined,
    style: { flex: 1 },
  } as const;

  return (
    <>
      <EditorScreen
        title={opened?.saved ? "Edit set" : "New set"}
        isEdited={editor.isEdited}
        asksOnCancel
        hasOtherMainButton
        isCovered={sheet !== null}
        failure={editor.failure}
        onSave={editor.save}
        onLeave={editor.discard}
      >
        <EntryList
          entries={entries}
          setTime={parseTime(form.values.eventTime).value}
          header={<SetFields form={form} />}
          footer={
            <Column gap={8}>
              <FieldError message={entries.limitMessage} />
              <Row>
                <Button
                  {...adder}
                  label="Add song"
                  icon={Plus}
                  onPress={() => setSheet("song")}
                />
                <Button
                  {...adder}
                  label="Add break"
                  icon={Coffee}
                  onPress={() => setSheet("break")}
                />
              </Row>
              <Row>
                <Button
                  {...adder}
                  label="Paste list"
                  icon={ClipboardPaste}
                  onPress={() => setSheet("list")}
                />
                <Button
                  {...adder}
                  label="Share"
                  icon={Share2}
                  disabled={entries.rows.length === 0}
                  onPress={editor.share}
                />
              </Row>
              <EventFields form={form} />
            </Column>
          }
        />
        <SetFooter
          setId={editor.id}
          rows={entries.rows}
          target={form.values.targetSec}
          onStart={editor.start}
          onStandBy={editor.standBy}
        />
      </EditorScreen>
      {sheet === "song" && (
        <SongPicker
          entries={entries}
          target={form.values.targetSec}
          onCreate={editor.addWithSongs}
          onClose={closeSheet}
        />
      )}
      {sheet === "list" && (
        <ImportSheet
          into="set"
          onAdd={editor.addWithSongs}
          onClose={closeSheet}
        />
      )}
      {sheet === "break" && (
        <BreakSheet onAdd={entries.edit.addBreak} onClose={closeSheet} />
      )}
    </>
  );
}
