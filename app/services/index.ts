/** Starts the work that outlives a screen. Runs once, after the store is read back. */
export const startServices = async (): Promise<void> => {};
