declare module 'fs-native-extensions' {
  /** Takes an exclusive lock that the operating system drops when the process ends. */
  export function tryLock(descriptor: number): boolean;
  export function waitForLock(descriptor: number): Promise<void>;
}
