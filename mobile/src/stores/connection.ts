import { create } from 'zustand';

/** Online means that the server answers, which takes more than having a network. */
export const useConnection = create(() => ({ online: true }));

export const useOnline = (): boolean => useConnection((connection) => connection.online);
