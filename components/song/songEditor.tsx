import { router } from "expo-router";

import { EditorScreen } from "@/components/shell/editorScreen";
import { DeleteButton } from "@/components/ui/deleteButton";
import { DurationField, Field } from "@/components/ui/field";
import { Scroll } from "@/components/ui/scroll";
import { Column, Row } from "@/components/ui/stack";
import { useDeleteSong, useSongEditor } from "@/hooks/useSongs";
import { songForm } from "@/lib/input/songForm";
import type { Song } from "@/lib/records/song";
import { DeleteSongConfirmation } from "./deleteSongConfirmation";
import { KeyField } from "./keyField";
import { TagsField } from "./tagsField";
import { UsualLengthOffer } from "./usualLengthOffer";

const leave = () => router.dismissTo("/");

export function SongEditor({ saved }: { saved: Song | null }) {
  const { form, save } = useSongEditor(saved, leave);
  const remove = useDeleteSong();
  return (
    <EditorScreen
      title={saved ? "Edit song" : "New song"}
      isEdited={form.isEdited}
      failure={save.failure ?? remove.failure}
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
        {saved && (
          <UsualLengthOffer
            songId={saved.id}
            onUse={form.field("targetSec").onChangeText}
          />
        )}
        <KeyField {...form.field("key")} />
        <Field
          label="Stage cue"
          placeholder="Shown on stage, like “Capo 2”"
          {...form.field("cue")}
        />
        <TagsField {...form.field("tags")} />
        <Field label="Notes" multiline {...form.field("notes")} />
        {saved && (
          <DeleteButton
            confirmation={(close) => (
              <DeleteSongConfirmation
                song={saved}
                onConfirm={() => remove.run(saved.id)}
                onClose={close}
              />
            )}
          />
        )}
      </Scroll>
    </EditorScreen>
  );
}
