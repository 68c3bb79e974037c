import { fireEvent, render, screen } from "@testing-library/react-native";

import { RestoreSheet } from "@/components/settings/restoreSheet";
import { SafetyBackups } from "@/components/settings/safetyBackups";
import { useInspection } from "@/hooks/useRestore";
import { ServicesContext } from "@/hooks/useServices";
import { UnknownOutcome } from "@/lib/errors";
import { backupText } from "@/test/backupFiles";
import { files } from "@/test/fakeFileSystem";
import { Generator } from "@/test/generate";
import { NOW } from "@/test/records";
import { openTestDatabase } from "@/test/sqlite";

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

const PATIENCE = { timeout: 60_000 };

/** The whole flow, with no router and no stage. */
function Flow(props) {
  const { inspection, openSafetyBackup, close } = useInspection();
  return inspection ? (
    <RestoreSheet inspection={inspection} onClose={close} {...props} />
  ) : (
    <SafetyBackups canRestore onRestore={openSafetyBackup} />
  );
}

const shown = (text) => screen.findByText(text, {}, PATIENCE);

async function openPreview(database, props) {
  const payload = new Generator(1, NOW).payload({
    songs: 3,
    sets: 0,
    performances: 0,
  });
  files.clear();
  files.set(
    "file:///documents/safety-backups/safety-backup-1.json",
    backupText(payload),
  );
  render(
    <ServicesContext value={{ database }}>
      <Flow {...props} />
    </ServicesContext>,
  );
  fireEvent.press(await shown("Restore"));
  await shown(/with 3 songs/);
}

test("replaceOnly offers no Merge, and reports the restore once", async () => {
  const onRestored = jest.fn();
  const { database } = await openTestDatabase();
  await openPreview(database, { replaceOnly: true, onRestored });
  expect(screen.queryByText(/Merge|this device/)).toBeNull();
  fireEvent.press(screen.getByText("Replace"));
  fireEvent.press(screen.getAllByText("Replace").at(-1));
  await shown("Restore complete");
  expect(onRestored).toHaveBeenCalledTimes(1);
});

test("an unknown outcome is not called a failure, and ends the preview", async () => {
  const { database } = await openTestDatabase();
  jest
    .spyOn(database, "write")
    .mockRejectedValue(new UnknownOutcome("disk I/O error"));
  await openPreview(database);
  fireEvent.press(screen.getByText("Merge"));
  await shown(/cannot tell whether/);
  expect(screen.queryByText(/nothing was changed|Merge|Retry/)).toBeNull();
});
