import { droppedSongs } from "@/lib/stage/runningOrder";
import { prepend } from "@/lib/timer/waiting";

const ENTRIES = [
  { kind: "song", title: "Hey Jude", isDropped: true },
  { kind: "song", title: "Rock & Roll", isDropped: true },
  { kind: "break", title: "Hey, a break", isDropped: true },
  { kind: "song", title: "Hey Joe", isDropped: false },
].map((entry, position) => ({ ...entry, position, plannedSec: 60 }));

test.each([
  ["", ["Hey Jude", "Rock & Roll"]],
  ["hey", ["Hey Jude"]],
  ["hey,jude", ["Hey Jude"]],
  ["rock&roll", ["Rock & Roll"]],
  ["roll and rock", ["Rock & Roll"]],
  ["hey roll", []],
])("an encore search for %j leads with %j", (search, titles) => {
  const found = droppedSongs(ENTRIES, prepend(ENTRIES, null), search);
  expect(found.map(({ title }) => title)).toEqual(titles);
});
