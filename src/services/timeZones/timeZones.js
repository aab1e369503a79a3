import { rawTimeZones } from '@vvo/tzdb';
import { foldText } from '../../utils/foldText.js';

/** Returns the city in an IANA name: "New York" for `America/New_York`. */
export function getTimeZoneLabel(timeZone) {
  return timeZone.split('/').at(-1).replaceAll('_', ' ');
}

function toOption({ name, alternativeName, countryName, mainCities, group }) {
  return {
    id: name,
    label: getTimeZoneLabel(name),
    description: `${countryName} · ${alternativeName}`,
    keywords: [countryName, alternativeName, ...mainCities, ...group.map(getTimeZoneLabel)],
  };
}

/** Returns `{ id, label, description }` for the zones whose city, country or name has `query`. */
export function searchTimeZones(query) {
  const words = foldText(query).split(/\s+/);
  return rawTimeZones
    .map(toOption)
    .filter(({ label, keywords }) => {
      const text = foldText([label, ...keywords].join(' '));
      return words.every((word) => text.includes(word));
    })
    .sort((a, b) => (a.label < b.label ? -1 : 1));
}
