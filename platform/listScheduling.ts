/** A phone's lists draw their next rows without help. */
export function keepListsDrawing(): void {}
