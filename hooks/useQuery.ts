import {
  createContext,
  useContext,
  useEffect,
  useLayoutEffect,
  useState,
} from "react";

import type { Sql, SqlValue } from "@/db/database";
import { messageOf } from "@/lib/errors";
import { useServices } from "./useServices";

/** False inside a screen that another one covers. */
export const InSightContext = createContext(true);

export const useIsInSight = () => useContext(InSightContext);

/** Keeps the screen from showing until the function that it returns is called. */
export const FirstReadContext = createContext(() => () => {});

export type Query<T> = {
  /** Undefined until the first answer; the last answer while another is due. */
  data: T | undefined;
  error: string | undefined;
  retry(): void;
};

type Read<Args extends SqlValue[], T> = (sql: Sql, ...args: Args) => Promise<T>;

/**
 * Reads whenever it comes into sight, and after each write even out of sight,
 * so that a screen never comes back showing old rows. `read` must be a constant.
 */
export function useQuery<Args extends SqlValue[], T>(
  read: Read<Args, T>,
  ...args: Args
): Query<T> {
  const { database } = useServices();
  const isInSight = useIsInSight();
  const [answer, setAnswer] = useState<{ data?: T; error?: string }>();
  const [attempt, setAttempt] = useState(0);
  const argsJson = JSON.stringify(args);

  const awaitRead = useContext(FirstReadContext);
  const isUnanswered = answer === undefined;
  useLayoutEffect(
    () => (isUnanswered ? awaitRead() : undefined),
    [isUnanswered, awaitRead],
  );

  useEffect(() => {
    let isCurrent = true;
    async function load() {
      const next = await database
        .read((sql) => read(sql, ...(JSON.parse(argsJson) as Args)))
        .then(
          (data) => ({ data }),
          (error) => ({ error: messageOf(error) }),
        );
      if (isCurrent) setAnswer((last) => ({ data: last?.data, ...next }));
    }
    if (isInSight) void load();
    const stopListening = database.onChange(load);
    return () => {
      isCurrent = false;
      stopListening();
    };
  }, [database, isInSight, read, argsJson, attempt]);

  return {
    data: answer?.data,
    error: answer?.error,
    retry: () => setAttempt(attempt + 1),
  };
}

export type PagedQuery<Row> = Query<Row[]> & {
  /** Changes when another list is asked for, not more of the same one. */
  question: string;
  loadMore(): void;
};

const FIRST_PAGE = 40;

/** Reads the head of a list, and twice as much whenever its end comes near. */
export function usePagedQuery<Args extends SqlValue[], Row>(
  read: Read<[limit: number, ...Args], Row[]>,
  ...args: Args
): PagedQuery<Row> {
  const argsJson = JSON.stringify(args);
  const [page, setPage] = useState({ argsJson, limit: FIRST_PAGE });
  const limit = page.argsJson === argsJson ? page.limit : FIRST_PAGE;
  const query = useQuery(read, limit, ...args);
  return {
    ...query,
    question: argsJson,
    loadMore() {
      if (query.data?.length === limit) setPage({ argsJson, limit: limit * 2 });
    },
  };
}
