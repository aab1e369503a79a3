/** Shared by typing, dictation and reading, so that the text keeps its shape between them. */
export const WRITING_TYPOGRAPHY = { fontSize: 17, lineHeight: 27, maxScale: 2 };
