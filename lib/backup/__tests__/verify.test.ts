import { checkBackupSize, serializeBackup } from "@/lib/backup/format";
import { verifyBackup } from "@/lib/backup/verify";
import { toIso } from "@/lib/format";
import { sha256 } from "@/platform/sha256";
import { backupText, checksumOf } from "@/test/backupFiles";
import { Generator } from "@/test/generate";
import { NOW } from "@/test/records";

function smallPayload() {
  const size = { songs: 1, sets: 1, performances: 1 };
  const payload = new Generator(7, NOW).payload(size, { setLength: 1 });
  const [{ id: perfEntryId, performanceId, actualSec: oldSec }] =
    payload.perfEntries;
  payload.songs[0].title = "Você 🎸";
  payload.corrections = [
    {
      id: "c",
      performanceId,
      perfEntryId,
      oldSec,
      newSec: 1,
      reason: "Late",
      at: toIso(NOW),
    },
  ];
  return payload;
}

const ownFile = (payload = smallPayload()) =>
  serializeBackup(payload, toIso(NOW), sha256);

async function causeOfRefusal(text) {
  const error = await verifyBackup(text, sha256).then(
    () => null,
    (refusal) => refusal,
  );
  expect(error?.message).toBe("Backup is damaged or not recognized");
  return error.detail;
}

test("the file is one line, and its checksum is that of the canonical payload", async () => {
  const payload = new Generator(3, NOW).payload({
    songs: 450,
    sets: 2,
    performances: 9,
  });
  const text = await ownFile(payload);
  expect(text).not.toContain("\n");
  expect(JSON.parse(text).sha256).toBe(checksumOf(payload));
});

test("no substitution of one byte gets a changed value through", async () => {
  const bytes = Buffer.from(await ownFile());
  const original = JSON.parse(bytes.toString());
  const accepted = [];
  // The soak tries all 255 values for each byte.
  const substitutes = (byte) =>
    process.env.SOAK
      ? Array(256).keys()
      : [
          ...[1, 2, 4, 8, 16, 32, 64, 128].map((bit) => byte ^ bit),
          ...Buffer.from(' 0"'),
        ];
  for (const [index, byte] of bytes.entries()) {
    for (const substitute of substitutes(byte)) {
      const text = Buffer.from(bytes)
        .fill(substitute, index, index + 1)
        .toString();
      if (await verifyBackup(text, sha256).catch(() => null))
        accepted.push(text);
    }
  }
  expect(accepted.length).toBeGreaterThan(0);
  for (const text of new Set(accepted))
    expect(JSON.parse(text)).toEqual(original);
}, 3_600_000);

test.each([
  ["a byte order mark", (text) => `\uFEFF${text}`],
  [
    "indentation and CRLF",
    (text) =>
      `${JSON.stringify(JSON.parse(text), null, "\t").replaceAll("\n", "\r\n")}\r\n`,
  ],
  ["escaped accents", (text) => text.replace("ê", "\\u00ea")],
  ["no seal", () => backupText(smallPayload())],
  [
    "its nulls left out",
    () =>
      backupText(
        JSON.parse(
          JSON.stringify(smallPayload(), (_, value) => value ?? undefined),
        ),
      ),
  ],
])("a file with %s reads alike", async (_, change) => {
  const { payload } = await verifyBackup(change(await ownFile()), sha256);
  expect(payload).toEqual(smallPayload());
});

test.each([
  ["empty", () => "", "cut off"],
  ["cut off", (text) => text.slice(0, -20), "cut off"],
  ["foreign", () => '{"songs":[]}', "not a backup"],
  ["null", () => "null", "not a backup"],
  [
    "newer",
    (text) => text.replace('"version":1', '"version":2'),
    "version is 2",
  ],
  ["edited", (text) => text.replace("Você", "Voce"), "checksum"],
  ["redated", (text) => text.replace("2027-01-09T21", "2027-01-09T22"), "seal"],
  ["extended", (text) => text.replace("{", '{"extra":1,'), "extra"],
  ["short of a list", () => backupText({ songs: [] }), "setlists"],
])("a file that is %s is refused", async (_, change, cause) => {
  expect(await causeOfRefusal(change(await ownFile()))).toContain(cause);
});

test.each([
  ["songs.0.bpm", (p) => (p.songs[0].bpm = 5)],
  ["lyrics", (p) => (p.songs[0].lyrics = "")],
  ["unreadable", (p) => (p.songs[0].title = "\0")],
  ["break needs a duration", (p) => (p.entries[0].kind = "break")],
  ["is repeated", (p) => p.songs.push(p.songs[0])],
  ["one position", (p) => p.entries.push({ ...p.entries[0], id: "twin" })],
  ["set entry", (p) => (p.songs = [])],
  ["set entry", (p) => (p.setlists = [])],
  ["performance entry", (p) => (p.performances = [])],
  ["The correction c", (p) => (p.corrections[0].perfEntryId = "other")],
  ["has not ended", (p) => (p.performances[0].status = "running")],
  ["does not replay", (p) => (p.perfEntries[0].actualSec += 1)],
  ["does not replay", (p) => (p.performances[0].status = "aborted")],
  ["does not replay", (p) => p.events.pop()],
  ["cannot follow", (p) => p.events.splice(1, 1)],
])("a good checksum does not excuse: %s", async (cause, spoil) => {
  const payload = smallPayload();
  spoil(payload);
  expect(await causeOfRefusal(backupText(payload))).toContain(cause);
});

test("the size limit is 128 MB", () => {
  expect(() => checkBackupSize(128 * 2 ** 20)).not.toThrow();
  expect(() => checkBackupSize(128 * 2 ** 20 + 1)).toThrow("damaged");
});
