import { Unconfirmed } from "@/lib/feedback";
import { sendFeedback } from "@/platform/feedback";

afterEach(() => jest.restoreAllMocks());

test("on a phone, a redirect is neither followed nor counted as sent", async () => {
  // Expo's fetch, which reads this option only from its second argument.
  jest.spyOn(globalThis, "fetch").mockImplementation(async (_, options) => ({
    status: options?.redirect === "manual" ? 302 : 200,
    headers: {},
    text: async () => "",
  }));
  await expect(sendFeedback("https://feedback.test/", "{}")).rejects.toEqual(
    new Unconfirmed(
      "The server answered with a redirect. The Wi-Fi may want you to sign in.",
    ),
  );
});
