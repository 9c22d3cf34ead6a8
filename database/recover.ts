/** Says whether a failure to open will pass by itself, the app starting again. On a phone none does. */
export const recoverFrom: (error: unknown) => Promise<boolean> = async () => false;
