import { FailureNotice } from "@/components/ui/failureNotice";
import { Sheet } from "@/components/ui/sheet";
import { loadTextFiles } from "@/hooks/loadTextFiles";
import type { AddToStore } from "@/hooks/useAddToLibrary";
import { useLoaded } from "@/hooks/useLoaded";
import type { Destination } from "@/lib/import/preview";

export type ImportSheetProps = {
  into: Destination;
  onAdd: AddToStore;
  onClose(): void;
};

const load = () => Promise.all([import("./loadedSheet"), loadTextFiles()]);

/** The sheet and its reader load on first use. */
export function ImportSheet(props: ImportSheetProps) {
  const { loaded, failure } = useLoaded(
    "The import could not be opened.",
    load,
  );
  if (loaded) {
    const [{ LoadedSheet }, importer] = loaded;
    return <LoadedSheet {...props} importer={importer} />;
  }
  return (
    failure && (
      <Sheet title="Import" onClose={props.onClose}>
        <FailureNotice failure={{ ...failure, dismiss: undefined }} />
      </Sheet>
    )
  );
}
