/** Expo modules reject with an error whose `code` names the cause. */
export function hasNativeErrorCode(error: unknown, code: string): boolean {
  return error instanceof Error && 'code' in error && error.code === code;
}
