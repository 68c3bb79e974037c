/** An error whose message is written for the user, and that a retry won't cure. */
export class Refusal extends Error {
  constructor(
    message: string,
    readonly detail?: string,
  ) {
    super(message);
  }
}

/** A write failed, and the storage could not say whether it kept it. */
export class UnknownOutcome extends Refusal {
  constructor(detail: string) {
    super(
      "The storage failed, and the app cannot tell whether this was saved. Free some space or restart the app, then look before you repeat it.",
      detail,
    );
  }
}

/** The data on the device cannot be read, and trying again will not mend it. */
export class DamagedData extends Refusal {
  constructor(
    detail?: string,
    message = "The data on this device is damaged.",
  ) {
    super(message, detail);
  }
}

export class MissingData extends DamagedData {
  constructor() {
    super(
      undefined,
      "The data on this device is damaged: its database is missing.",
    );
  }
}

export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}
