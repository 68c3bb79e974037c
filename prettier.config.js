/** @type {import("prettier").Config} */
module.exports = {
  plugins: ["@ianvs/prettier-plugin-sort-imports"],
  importOrder: [
    "<BUILTIN_MODULES>",
    "^react(-native.*)?$",
    "^expo",
    "<THIRD_PARTY_MODULES>",
    "",
    "^@/",
    "^[.]",
  ],
  importOrderTypeScriptVersion: "5.0.0",
};
