/** Lets touches and drawing go first. */
export const nextTurn = () =>
  new Promise<void>((resolve) => setTimeout(resolve));
