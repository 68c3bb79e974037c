export type SqlValue = string | number | null;

/** The part of expo-sqlite's connection that queries use. */
export type Sql = {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, params: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(source: string, params: SqlValue[]): Promise<Row[]>;
  getFirstAsync<Row>(source: string, params: SqlValue[]): Promise<Row | null>;
};

export type Connection = Sql & { closeAsync(): Promise<void> };

/** How long a call may go unanswered before the user is told. */
export const PATIENCE_MS = 2000;

export type WakeAfter = (delayMs: number, callback: () => void) => () => void;

/** Watches the one call that is under way, and can stop waiting for it. */
export function createCallWatch(wakeAfter: WakeAfter, onChange: () => void) {
  let giveUp: (() => void) | null = null;
  let isOverdue = false;

  function setOverdue(value: boolean) {
    if (isOverdue === value) return;
    isOverdue = value;
    onChange();
  }

  async function answerOf<T>(call: Promise<T>): Promise<T> {
    const cancelWake = wakeAfter(PATIENCE_MS, () =>
      setOverdue(giveUp !== null),
    );
    try {
      return await new Promise<T>((resolve, reject) => {
        giveUp = () => reject(new Error("The storage did not answer."));
        call.then(resolve, reject);
      });
    } finally {
      giveUp = null;
      cancelWake();
      setOverdue(false);
    }
  }

  return {
    answerOf,
    isOverdue: () => isOverdue,
    interrupt: () => giveUp?.(),
    watched: (connection: Connection): Connection => ({
      execAsync: (source) => answerOf(connection.execAsync(source)),
      runAsync: (source, params) =>
        answerOf(connection.runAsync(source, params)),
      getAllAsync: (source, params) =>
        answerOf(connection.getAllAsync(source, params)),
      getFirstAsync: (source, params) =>
        answerOf(connection.getFirstAsync(source, params)),
      closeAsync: () => answerOf(connection.closeAsync()),
    }),
  };
}
