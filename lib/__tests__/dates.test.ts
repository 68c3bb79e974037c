import { toEventAt } from "@/lib/input/eventDate";

function datesOn(locale) {
  setLocale(locale);
  jest.resetModules();
  return jest.requireActual("@/lib/dates");
}

afterEach(() => {
  setLocale("en-GB");
  setTimeZone("Europe/London");
});

test("a time reads as typed in any zone, and a released one in local time", () => {
  const { formatDate } = datesOn("en-GB");
  setTimeZone("America/New_York");
  const typed = ["20:00", "02:30"].map(
    (time) => toEventAt("2027-03-28", time).value,
  );
  expect(typed[0]).toBe("2027-03-28T20:00:00-04:00");
  // Berlin's clocks skip 02:30 that night.
  setTimeZone("Europe/Berlin");
  expect([...typed, "2027-03-29T00:00:00.000Z"].map(formatDate)).toEqual([
    "Sun 28 Mar 2027, 20:00",
    "Sun 28 Mar 2027, 02:30",
    "Mon 29 Mar 2027, 02:00",
  ]);
});

test.each([
  ["en-GB", ["00:05", "12:00", "21:47"]],
  ["de-DE", ["00:05", "12:00", "21:47"]],
  ["en-US", ["12:05 am", "12:00 pm", "9:47 pm"]],
  ["ar-EG", ["12:05 am", "12:00 pm", "9:47 pm"]],
])(
  "times of day follow the habit of %s, which is asked once",
  (locale, shown) => {
    const { formatTimeOfDay } = datesOn(locale);
    const asked = jest.spyOn(Intl, "DateTimeFormat");
    expect(
      ["00:05", "12:00", "21:47"].map((time) =>
        formatTimeOfDay(Date.parse(`2027-01-09T${time}Z`)),
      ),
    ).toEqual(shown);
    expect(asked).toHaveBeenCalledTimes(1);
  },
);
