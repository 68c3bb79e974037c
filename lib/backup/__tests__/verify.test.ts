import { verifyBackup } from "@/lib/backup/verify";
import { backupPieces } from "@/lib/backup/write";
import { toIso } from "@/lib/format";
import { startSha256 } from "@/platform/sha256";
import { backupText, checksumOf } from "@/test/backupFiles";
import { Generator } from "@/test/generate";
import { incoming } from "@/test/incomingFile";
import { NOW } from "@/test/records";

const NEWER = "A newer version of the app may read";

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

async function ownFile(payload = smallPayload()) {
  const pieces = [];
  for await (const piece of backupPieces(payload, toIso(NOW), startSha256))
    pieces.push(piece);
  return Buffer.concat(pieces).toString();
}

const verify = (text, pieceBytes) =>
  verifyBackup(incoming(text, pieceBytes), startSha256);

async function causeOfRefusal(text, pieceBytes) {
  const error = await verify(text, pieceBytes).then(
    () => null,
    (refusal) => refusal,
  );
  expect(error?.message).toBe("Backup is damaged or not recognized");
  // One short sentence, with none of the format's own words.
  expect(error.detail).toMatch(/^[^.]{20,110}\.$/);
  expect(error.detail).not.toMatch(/payload|JSON|checksum|stack|\bid\b/);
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
      if (await verify(text, 512).catch(() => null)) accepted.push(text);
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
  const { payload } = await verify(change(await ownFile()));
  expect(payload).toEqual(smallPayload());
});

test.each([
  ["empty", () => "", "cut off"],
  ["cut off", (text) => text.slice(0, -20), "cut off"],
  ["foreign", () => '{"songs":[]}', "not a backup"],
  ["null", () => "null", "not a backup"],
  ["newer", (text) => text.replace('"version":1', '"version":2'), NEWER],
  ["edited", (text) => text.replace("Você", "Voce"), "has changed"],
  [
    "redated",
    (text) => text.replace("2027-01-09T21", "2027-01-09T22"),
    "has changed",
  ],
  ["extended", (text) => text.replace("{", '{"extra":1,'), NEWER],
  [
    "given a huge key",
    (text) => text.replace("{", `{"${"k".repeat(2e6)}":1,`),
    NEWER,
  ],
  [
    "given another list",
    () => backupText({ ...smallPayload(), gear: [] }),
    NEWER,
  ],
  [
    "nested without end",
    (text) =>
      text.replace('"songs":[', `$&${"[".repeat(1e5)}${"]".repeat(1e5)},`),
    "has changed",
  ],
  ["followed by more", (text) => `${text} {}`, "cut off"],
  ["short of a list", () => backupText({ songs: [] }), "has changed"],
])("a file that is %s is refused", async (_, change, cause) => {
  expect(await causeOfRefusal(change(await ownFile()))).toContain(cause);
});

const addedEntry = ({ perfEntries }) => ({
  ...perfEntries[0],
  id: "added",
  kind: "song",
  position: perfEntries.length,
  outcome: "not_reached",
  actualSec: null,
  playedOrder: null,
});

/** Adds an entry right after the start, and drops it. */
function addOnStage(payload, entry) {
  const [start] = payload.events;
  const targetPosition = payload.perfEntries.length;
  const events = ["add", "drop"].map((type) => ({
    ...start,
    id: type,
    type,
    targetPosition,
  }));
  payload.events.splice(1, 0, ...events);
  payload.events.forEach((event, seq) => (event.seq = seq));
  if (entry) payload.perfEntries.push(entry);
  return payload;
}

test("an entry added on stage is accepted with its event", async () => {
  const payload = addOnStage(smallPayload(), addedEntry(smallPayload()));
  expect((await verify(backupText(payload))).payload).toEqual(payload);
});

test.each([
  ["A song has", (p) => (p.songs[0].bpm = 5)],
  [NEWER, (p) => (p.songs[0].lyrics = "")],
  [NEWER, (p) => (p.events[1].type = "encore")],
  ["An event", (p) => delete p.events[1].type],
  ["A song has", (p) => (p.songs[0].title = "\0")],
  ["An entry of a set", (p) => (p.entries[0].kind = "break")],
  ["listed twice", (p) => p.songs.push(p.songs[0])],
  ["one position", (p) => p.entries.push({ ...p.entries[0], id: "twin" })],
  ["songs is missing", (p) => (p.songs = [])],
  ["songs is missing", (p) => (p.setlists = [])],
  ["Part of a performance", (p) => (p.performances = [])],
  ["Part of a performance", (p) => (p.corrections[0].perfEntryId = "other")],
  ["has not ended", (p) => (p.performances[0].status = "running")],
  ["does not match", (p) => (p.perfEntries[0].actualSec += 1)],
  ["does not match", (p) => (p.performances[0].status = "aborted")],
  ["does not match", (p) => p.events.pop()],
  ["does not match", (p) => (p.perfEntries[0].playedOrder = 1)],
  ["does not match", (p) => (p.events[1].targetPosition = 0)],
  ["does not match", (p) => p.perfEntries.push(addedEntry(p))],
  ["does not match", (p) => addOnStage(p, null)],
  ["does not match", (p) => addOnStage(p, { ...addedEntry(p), kind: "break" })],
  ["does not match", (p) => p.events.splice(1, 1)],
])("a good checksum does not excuse: %s", async (cause, spoil) => {
  const payload = smallPayload();
  spoil(payload);
  expect(await causeOfRefusal(backupText(payload))).toContain(cause);
});

test("a file reads alike wherever its pieces end, and is refused wherever it is cut", async () => {
  const payload = smallPayload();
  payload.songs[0].notes = '\uFEFFé\uFEFF "},{" \\ 🎸';
  const bytes = Buffer.from(await ownFile(payload));
  for (let size = 1; size < bytes.length; size++) {
    expect((await verify(bytes, size)).payload).toEqual(payload);
    expect(await causeOfRefusal(bytes.subarray(0, size), 100)).toContain(
      "cut off",
    );
  }
});

test("the size limit is 128 MB, and a failing disk is not called damage", async () => {
  const ofSize = (size) =>
    verifyBackup(
      {
        size,
        pieces() {
          throw new Error("disk I/O error");
        },
      },
      startSha256,
    );
  await expect(ofSize(128 * 2 ** 20)).rejects.toThrow("disk I/O error");
  await expect(ofSize(128 * 2 ** 20 + 1)).rejects.toThrow("damaged");
});
