import axios from "axios";

const TIMEOUT_MS = 10_000;

/** The app's only network call. Rejects on a timeout or a status beyond 2xx. */
export async function sendFeedback(url: string, body: string): Promise<void> {
  await axios.post(url, body, {
    headers: { "Content-Type": "application/json" },
    timeout: TIMEOUT_MS,
    timeoutErrorMessage: `There was no answer within ${TIMEOUT_MS / 1000} seconds.`,
  });
}
