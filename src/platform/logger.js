/** Reports an error of background work that has no screen to show it. Pass no journal text. */
export const logger = {
  error: (error) => console.error(error),
};
