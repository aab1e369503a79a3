/** Numbers by ISO country code. Add only a number that its operator publishes. */
export const CRISIS_LINES = {
  US: { call: '988', text: '988', emergency: '911' },
  CA: { call: '988', text: '988', emergency: '911' },
  GB: { call: '116 123', emergency: '999' },
  IE: { call: '116 123', emergency: '112' },
  AU: { call: '13 11 14', text: '0477 13 11 14', emergency: '000' },
  NZ: { call: '1737', text: '1737', emergency: '111' },
};

export const OTHER_COUNTRY = 'other';

/** Returns the country that the user chose, else the phone's region if it has a known line. */
export function getCrisisCountry({ chosenCountry, regionCode }) {
  const country = chosenCountry ?? regionCode;
  return country in CRISIS_LINES ? country : OTHER_COUNTRY;
}
