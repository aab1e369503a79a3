/** src/widgets/createHomeScreen.js in memory. `week` is what the widgets show. */
export function createFakeHomeScreen() {
  const homeScreen = {
    week: null,
    updateCount: 0,
    async showWeek(week) {
      homeScreen.week = week;
      homeScreen.updateCount += 1;
    },
  };
  return homeScreen;
}
