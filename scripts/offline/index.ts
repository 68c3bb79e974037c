// Makes a finished web build installable and offline: `tsx scripts/offline <folder>`.
// It records a hash of every file, so nothing may change them afterwards.
import { writeManifest } from "./manifest";
import { addToPages } from "./pages";
import { writeServiceWorker } from "./serviceWorker";

const [folder = "dist"] = process.argv.slice(2);

addToPages(folder, writeManifest(folder));
void writeServiceWorker(folder);
