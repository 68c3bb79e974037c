/** SQL with its values written in. Only `statement` makes one. */
export type Statement = string & { readonly isQuoted: true };

type Value = string | number | null;

const quote = (value: Value) =>
  typeof value === "string" ? `'${value.replaceAll("'", "''")}'` : `${value}`;

/** expo-sqlite cannot bind values in a call that holds several statements. */
export function statement(parts: TemplateStringsArray, ...values: Value[]) {
  return String.raw(parts, ...values.map(quote)) as Statement;
}
