/** Importing, exporting and sharing a set load on first use. */
export const loadTextFiles = () => import("@/jobs/textFiles");
