import axios, { AxiosError } from "axios";

import { Unconfirmed } from "@/lib/feedback";

const TIMEOUT_MS = 10_000;

/** The app's only network call. Resolves only on a 2xx from `url` itself. */
export async function sendFeedback(url: string, body: string): Promise<void> {
  const { status } = await axios
    .post(url, body, {
      headers: { "Content-Type": "application/json" },
      timeout: TIMEOUT_MS,
      // XMLHttpRequest always follows a redirect, mostly as a GET with no body.
      // The browser's fetch and Expo's can be told not to.
      adapter: "fetch",
      fetchOptions: { redirect: "manual" },
      validateStatus: null,
    })
    .catch(({ code, message }: AxiosError) => {
      throw new Unconfirmed(
        code === AxiosError.ETIMEDOUT
          ? `There was no answer within ${TIMEOUT_MS / 1000} seconds.`
          : message,
      );
    });
  if (status >= 400)
    throw new Error(`The server answered with status ${status}.`);
  // A browser reports a redirect's status as 0.
  if (status < 200 || status >= 300) {
    throw new Unconfirmed(
      "The server answered with a redirect. The Wi-Fi may want you to sign in.",
    );
  }
}
