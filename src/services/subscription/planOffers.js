const MONTHS_PER_YEAR = 12;

/** Rounds down, so the saving is never overstated. Returns null when there is none to state. */
function getSavingPercent(yearly, monthly) {
  if (!monthly || monthly.currencyCode !== yearly.currencyCode) return null;
  const percent = Math.floor(100 - (100 * yearly.price) / (monthly.price * MONTHS_PER_YEAR));
  return percent >= 1 ? percent : null;
}

function formatMonthlyPrice({ price, currencyCode }) {
  const format = new Intl.NumberFormat(undefined, { style: 'currency', currency: currencyCode });
  return format.format(price / MONTHS_PER_YEAR);
}

/** Orders the store's `plans` for the paywall, and adds how the yearly one compares by month. */
export function buildOffers(plans) {
  const yearly = plans.find(({ id }) => id === 'yearly');
  const monthly = plans.find(({ id }) => id === 'monthly');
  const yearlyOffer = yearly && {
    ...yearly,
    monthlyPrice: formatMonthlyPrice(yearly),
    savingPercent: getSavingPercent(yearly, monthly),
  };
  const monthlyOffer = monthly && {
    ...monthly,
    monthlyPrice: monthly.displayPrice,
    savingPercent: null,
  };
  return [yearlyOffer, monthlyOffer].filter(Boolean);
}
