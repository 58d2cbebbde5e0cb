/** Emailed links name screens as the browser does, under /app. The router drops that only in release builds. */
export function redirectSystemPath({ path }: { path: string }): string {
  return path.replace(/^https:\/\/[^/]+\/app\//, '/');
}
