const MB = 1024 * 1024;

export const LIMITS = {
  jsonBytes: MB,
  fileBytes: 10 * MB,
  richTextChars: 100_000,
  noteChars: 20_000,
  pageRows: 100,
  defaultPageRows: 25,
} as const;
