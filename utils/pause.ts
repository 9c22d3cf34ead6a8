/** Lets the screen paint and take touches between the steps of a long job. */
export const pause = (milliseconds: number) => new Promise<void>((resolve) => setTimeout(resolve, milliseconds));
