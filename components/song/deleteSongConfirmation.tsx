import { Confirmation } from "@/components/ui/confirmation";
import { QueryFailure } from "@/components/ui/failureNotice";
import { useSetsUsing } from "@/hooks/useSongs";
import { nameOfDraft } from "@/lib/input/setEdits";
import type { SongSummary } from "@/lib/records/song";
import { countOf } from "@/lib/text";

type Props = { song: SongSummary; onConfirm(): void; onClose(): void };

export function DeleteSongConfirmation({ song, ...answers }: Props) {
  const query = useSetsUsing(song.id);
  const sets = query.data;
  if (!sets) return <QueryFailure query={query} />;
  const usage =
    sets.length === 0
      ? "It is in no set."
      : [
          `It will also be removed from ${countOf(sets.length, "set")}:`,
          ...sets.map((set) =>
            set.isDraft ? `• ${nameOfDraft(set)} (unsaved)` : `• ${set.name}`,
          ),
        ].join("\n");
  return (
    <Confirmation
      title={`Delete “${song.title}”?`}
      message={`${usage}\n\nPast performances keep it.`}
      verb="Delete"
      {...answers}
    />
  );
}
