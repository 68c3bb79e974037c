import { spawnSync } from "node:child_process";
import { delimiter } from "node:path";
import { fileURLToPath } from "node:url";

process.chdir(fileURLToPath(new URL("..", import.meta.url)));

/**
 * Runs a command in the project's root, and exits with its status if it fails.
 * @param {string} command
 * @param {Record<string, string>} [env]
 */
export function run(command, env = {}) {
  console.log(`\n> ${command}`);
  const { status } = spawnSync(command, {
    shell: true,
    stdio: "inherit",
    env: {
      EXPO_OFFLINE: "1",
      ...process.env,
      EXPO_NO_TELEMETRY: "1",
      PATH: `${process.cwd()}/node_modules/.bin${delimiter}${process.env.PATH}`,
      ...env,
    },
  });
  if (status !== 0) process.exit(status ?? 1);
}

/** @param {string} command */
export function succeeds(command) {
  return spawnSync(command, { shell: true, stdio: "ignore" }).status === 0;
}
