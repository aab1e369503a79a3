/** Saves the answers of onboarding. `onboardedAt` is written last, because it opens Home. */
export async function completeOnboarding(
  { records, appointments, getProfile, uid, clock },
  answers,
) {
  const { hasSchedule, therapistLabel, weekday, time, timeZone } = answers;
  await records.update('profile', uid, { timeZone });
  // An earlier attempt may have ended after it created the appointment.
  if (hasSchedule && (await records.getAll('appointments')).length === 0) {
    await appointments.createSchedule({ therapistLabel: therapistLabel.trim(), weekday, time });
  }
  await records.update('profile', uid, {
    // The account is created by the sign-in that the disclaimer precedes.
    disclaimerAckAt: getProfile().createdAt,
    onboardedAt: clock.now().toISOString(),
  });
}
