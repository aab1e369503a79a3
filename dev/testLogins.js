export const TEST_PASSWORD = 'afterword-dev';

/** Signs in as `email`, creating the account. Unless `isOnboarded` is false, it skips onboarding. */
export async function signInAsTestUser({ services, admin, email, isOnboarded = true, profile }) {
  await admin.createUser({ email, password: TEST_PASSWORD });
  const user = await services.auth.signInWithPassword(email, TEST_PASSWORD);
  await services.account.completeSignIn(user);
  const now = services.clock.now().toISOString();
  await admin.writeRecords(user.uid, 'profile', [
    { disclaimerAckAt: now, onboardedAt: isOnboarded ? now : null, ...profile },
  ]);
  const { userServices } = services.account.store.getState();
  // The push waits for the sync that signing in started, so only the profile is left to pull.
  await userServices.sync.pushNow();
  await userServices.sync.pull(['profile']);
  return userServices;
}
