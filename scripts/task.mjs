// The commands behind package.json's scripts. Each installs what it needs.
import { buildWeb } from "./buildWeb.mjs";
import { run } from "./run.mjs";
import {
  installBrowser,
  installNodeSqlite,
  installPackages,
} from "./setUp.mjs";

const [name = "", ...rest] = process.argv.slice(2);
const args = rest.map((arg) => JSON.stringify(arg)).join(" ");

/** @type {Record<string, () => void>} */
const tasks = {
  start() {
    run(`expo start --dev-client ${args}`, { APP_VARIANT: "development" });
  },
  build: buildWeb,
  test() {
    installNodeSqlite();
    installBrowser();
    run("prettier --check .");
    run("eslint --max-warnings 0 .");
    run("tsc");
    run("jest");
    // Hermes' compiler ships for x64 Linux, but not for Arm Linux.
    const isArmLinux = process.platform === "linux" && process.arch === "arm64";
    run(
      `expo export -p android -p ios --output-dir build/phones ${isArmLinux ? "--no-bytecode" : ""}`,
    );
    buildWeb("dist", { FEEDBACK_URL: "" });
    buildWeb("build/with-feedback", {
      FEEDBACK_URL: "/feedback",
    });
    run("playwright test");
  },
  soak() {
    installNodeSqlite();
    installBrowser();
    run("jest gigModel backup --selectProjects ios", { SOAK: "1" });
    buildWeb();
    run('playwright test --grep "SIGKILL|127 MB"', { SOAK: "1" });
  },
  bench() {
    installBrowser();
    buildWeb();
    run(`tsx bench/index.ts ${args}`);
  },
};

const task = tasks[name];
if (!task) throw new Error(`No task is named "${name}"`);
installPackages();
task();
