import { curfewAt } from "@/lib/timer/curfew";

afterEach(() => setTimeZone("Europe/London"));

test.each([
  [
    "later that night",
    "Europe/London",
    "2027-01-09T21:00:30Z",
    "23:07",
    "2027-01-09T23:07",
  ],
  [
    "missed by under four hours",
    "Europe/London",
    "2027-01-09T21:00Z",
    "17:01",
    "2027-01-09T17:01",
  ],
  [
    "missed by four hours",
    "Europe/London",
    "2027-01-09T21:00Z",
    "17:00",
    "2027-01-10T17:00",
  ],
  [
    "that the clocks skip",
    "Europe/London",
    "2027-03-28T00:00Z",
    "01:30",
    "2027-03-28T01:00",
  ],
  [
    "that comes twice",
    "Europe/London",
    "2027-10-30T23:00Z",
    "01:30",
    "2027-10-31T00:30",
  ],
  [
    "whose first coming is too long ago",
    "Europe/London",
    "2027-10-31T04:45Z",
    "01:30",
    "2027-10-31T01:30",
  ],
  [
    "just after the clocks go back",
    "Europe/London",
    "2027-10-30T23:00Z",
    "02:00",
    "2027-10-31T02:00",
  ],
  [
    "in a zone of odd minutes",
    "Asia/Kathmandu",
    "2027-01-09T15:00Z",
    "00:00",
    "2027-01-09T18:15",
  ],
])("a curfew %s", (_, zone, start, offStageBy, instant) => {
  setTimeZone(zone);
  expect(curfewAt(offStageBy, Date.parse(start))).toBe(`${instant}:00.000Z`);
});
