// The production entry: every handler with its real adapters.
export {};
