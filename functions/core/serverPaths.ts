/** The documents that only the functions read. The others are in `domain/paths`. */
export const serverPaths = {
  accessSync: 'system/accessSync',
  counter: (key: string): string => `counters/${key}`,
  dispatchers: 'dispatchers',
  signInCode: (key: string): string => `signInCodes/${key}`,
} as const;
