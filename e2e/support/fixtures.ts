import { test as base } from "@playwright/test";

import { App } from "./app";
import { expect } from "./expect";
import { createProfile } from "./killableBrowser";
import { listen, webBuild } from "./server";

export { expect } from "./expect";

export const test = base.extend({
  origin: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern
    async ({}, provide) => {
      const server = await listen(webBuild());
      await provide(server.origin);
      server.close();
    },
    { scope: "worker" },
  ],

  async app({ page, origin }, provide) {
    const errors = [];
    page.on("pageerror", (error) => errors.push(error.message));
    await provide(new App(page, origin));
    expect(errors).toEqual([]);
  },

  /** `launch` SIGKILLs the browser that it last started, and reopens its profile. */
  async killable({ origin }, provide) {
    const profile = createProfile();
    await provide({
      kill: profile.kill,
      async launch() {
        await profile.kill();
        return new App(await profile.launch(), origin);
      },
    });
    await profile.remove();
  },
});
