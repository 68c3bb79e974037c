let loading: Promise<void> | undefined;

/**
 * Metro puts whatever two lazy chunks share in one script, and expects it to
 * have run before either. The build's page only names it: see launchFirst.mjs.
 */
export function loadLaterScripts(): Promise<void> {
  loading ??= new Promise<void>((resolve, reject) => {
    const paths = document.querySelector<HTMLMetaElement>(
      "meta[name=later-scripts]",
    );
    if (!paths) return resolve();
    const scripts = paths.content.split(" ").map((src) =>
      Object.assign(document.createElement("script"), {
        src,
        // Fetched together, and run in order.
        async: false,
        onerror() {
          loading = undefined;
          reject(new Error("A part of the app could not be fetched."));
        },
      }),
    );
    scripts.at(-1)?.addEventListener("load", () => resolve());
    document.head.append(...scripts);
  });
  return loading;
}
