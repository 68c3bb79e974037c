import { nameOfDraft } from "@/lib/input/setEdits";
import {
  curfewAsPm,
  curfewEcho,
  dateEcho,
  setForm,
  setFormValues,
} from "@/lib/input/setForm";
import { songForm, songFormValues } from "@/lib/input/songForm";
import { joinTagField, splitTagField } from "@/lib/input/tags";

const song = (typed) =>
  songForm.safeParse({
    ...songFormValues(null),
    title: "A",
    targetSec: "4",
    ...typed,
  });
const set = (typed) =>
  setForm.safeParse({ ...setFormValues(null), name: "A", ...typed });
const errorOf = ({ error }) =>
  `${error?.issues[0].path[0]}: ${error?.issues[0].message}`;

test.each([
  [{ title: "  Você  " }, { title: "Você", artist: null, bpm: null, tags: [] }],
  [{ title: "🎸".repeat(120) }, { title: "🎸".repeat(120) }],
  [{ title: "A\0B\ud83c" }, { title: "AB" }],
  [{ bpm: "１２０" }, { bpm: 120 }],
  [{ bpm: "120 BPM" }, { bpm: 120 }],
  [{ tags: "Rock\nrock\n slow \n\nROCK" }, { tags: ["Rock", "slow"] }],
])("a song typed as %j", (typed, saved) => {
  expect(song(typed).data).toMatchObject(saved);
});

test.each([
  [{ title: " " }, "title: Enter a title"],
  [{ title: "x".repeat(121) }, "title: Too long: use at most 120"],
  [{ cue: "x".repeat(81) }, "cue: Too long: use at most 80"],
  [{ artist: "x".repeat(201) }, "artist: Too long: use at most 200"],
  [{ notes: "x".repeat(10_001) }, "notes: Too long: use at most 10,000"],
  [{ bpm: "19" }, "bpm: Use a whole number from 20 to 400"],
  [{ bpm: "401" }, "bpm: Use a whole number from 20 to 400"],
  [{ bpm: "99.5" }, "bpm: Use a whole number"],
  [{ tags: [...Array(51).keys()].join("\n") }, "tags: Use at most 50 tags"],
])("bad song field %#", (typed, message) => {
  expect(errorOf(song(typed))).toContain(message);
});

test("a comma ends a tag, and the rest stays in the field", () => {
  expect(splitTagField(joinTagField(["Rock"], "rock, slow, enc"))).toEqual({
    chips: ["Rock", "slow"],
    typing: "enc",
  });
});

test.each([
  "2027-03-28",
  "2027/3/28",
  "2027.03.28",
  "28 March 2027",
  "28 mar 2027",
  "March 28th, 2027",
  "28th of March 2027",
  "28-Mar-2027",
  "Sun 28 Mar 2027",
])("%j is 28 March 2027", (eventDate) => {
  expect(set({ eventDate }).data.eventAt).toBe("2027-03-28");
  expect(dateEcho(eventDate)).toBe("Sun 28 Mar 2027");
});

test.each([
  ["21:30", "20:30"],
  ["21.30", "20:30"],
  ["9:30 pm", "20:30"],
  ["9PM", "20:00"],
  ["12:15 p.m.", "11:15"],
])(
  "%j in a London summer is %s UTC, and reads back the same",
  (eventTime, utc) => {
    const { data } = set({ eventDate: "2027-07-01", eventTime });
    expect(data.eventAt).toMatch(/\+01:00$/);
    expect(Date.parse(data.eventAt)).toBe(Date.parse(`2027-07-01T${utc}Z`));
    expect(setForm.parse(setFormValues(data))).toEqual(data);
  },
);

test.each([
  [{ eventDate: "3/4/2027" }, "eventDate: Ambiguous"],
  [{ eventDate: "27-03-28" }, "eventDate: Ambiguous"],
  [{ eventDate: "2027-02-30" }, "eventDate: There is no such date"],
  [{ eventDate: "28 March" }, "eventDate: Use a full date"],
  [{ eventTime: "21:30" }, "eventTime: A time needs an event date"],
  [
    { eventDate: "2027-03-28", eventTime: "25:00" },
    "eventTime: There is no such time",
  ],
  [{ eventDate: "2027-03-28", eventTime: "9" }, "eventTime: Use a time like"],
  [
    { eventDate: "2027-03-28", eventTime: "1:30" },
    "eventTime: The clocks skip",
  ],
])("%j is refused", (typed, message) => {
  expect(errorOf(set(typed))).toContain(message);
});

test.each([
  ["22:30", "10:30 pm", undefined],
  ["10:30", "10:30 am", "10:30 pm"],
  ["1.00", "1:00 am", "1:00 pm"],
  ["1 am", "1:00 am", undefined],
  ["0:30", "12:30 am", undefined],
  ["12:00", "12:00 pm", undefined],
  ["25:00", "", undefined],
])("Off stage by %j reads as %j, and offers %j", (typed, echo, offer) => {
  expect([curfewEcho(typed), curfewAsPm(typed)]).toEqual([echo, offer]);
});

test.each([
  [" Wedding ", "Wedding"],
  [" ", "New set"],
])("a draft named %j is listed as %j", (name, listed) => {
  expect(nameOfDraft({ name })).toBe(listed);
});
