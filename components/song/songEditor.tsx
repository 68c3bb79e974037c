import { router } from "expo-router";

import { EditorScreen } from "@/components/shell/editorScreen";
import { DurationField, Field } from "@/components/ui/field";
import { Scroll } from "@/components/ui/scroll";
import { Column, Row } from "@/components/ui/stack";
import { useSongEditor } from "@/hooks/useSongs";
import { songForm } from "@/lib/input/songForm";
import type { Song } from "@/lib/records/song";

const leave = () => router.dismissTo("/");

export function SongEditor({ saved }: { saved: Song | null }) {
  const { form, save } = useSongEditor(saved, leave);
  return (
    <EditorScreen
      title={saved ? "Edit song" : "New song"}
      isEdited={form.isEdited}
      failure={save.failure}
      onSave={save.run}
      onLeave={leave}
    >
      <Scroll>
        <Field label="Title" autoFocus={!saved} {...form.field("title")} />
        <Field label="Artist" {...form.field("artist")} />
        <Row gap={12} align="flex-start">
          <Column fills>
            <DurationField
              label="Target duration"
              schema={songForm.shape.targetSec}
              {...form.field("targetSec")}
            />
          </Column>
          <Column fills>
            <Field label="BPM" inputMode="numeric" {...form.field("bpm")} />
          </Column>
        </Row>
        <Field label="Key" {...form.field("key")} />
        <Field
          label="Stage cue"
          placeholder="Shown on stage, like “Capo 2”"
          {...form.field("cue")}
        />
      </Scroll>
    </EditorScreen>
  );
}
