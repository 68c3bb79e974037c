import {
  createContext,
  useContext,
  useEffect,
  useRef,
  useState,
  type ReactNode,
  type RefObject,
} from "react";
import type { TextInput } from "react-native";

type Fields = Set<RefObject<TextInput | null>>;

const FieldsContext = createContext<Fields | null>(null);

/** Keeps a screen's fields in the order in which they are mounted. */
export function FieldOrder({ children }: { children: ReactNode }) {
  const [fields] = useState<Fields>(() => new Set());
  return <FieldsContext value={fields}>{children}</FieldsContext>;
}

/** `moveOn` goes to the next field, and after the last closes the keyboard. */
export function useFieldOrder() {
  const fields = useContext(FieldsContext);
  const input = useRef<TextInput>(null);
  useEffect(() => {
    fields?.add(input);
    return () => void fields?.delete(input);
  }, [fields]);

  function moveOn() {
    const all = [...(fields ?? [])];
    const next = all[all.indexOf(input) + 1]?.current;
    if (next) next.focus();
    else input.current?.blur();
  }
  return { input, moveOn };
}
