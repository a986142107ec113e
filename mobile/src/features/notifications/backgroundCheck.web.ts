/** A closed page runs nothing. */
export const scheduleBackgroundCheck = async (): Promise<void> => {};
