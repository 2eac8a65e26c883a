import { foldText, type Locale } from '@family-care/domain';
import zones from '@vvo/tzdb/raw-time-zones.json';
import spanishCountries from 'i18n-iso-countries/langs/es.json';

type ZoneChoice = { timeZone: string; places: string };

const MOST_RESULTS = 12;
const countriesInSpanish: Record<string, string | string[]> =
  spanishCountries.countries;

/** Zones by city, country (in either language) or IANA name; a zone's own city comes first. */
export function findZones(query: string, locale: Locale): ZoneChoice[] {
  const wanted = foldText(query.replaceAll('_', ' '));
  if (!wanted) return [];

  return zones
    .flatMap(({ name, group, mainCities, countryName, countryCode }) => {
      const inSpanish = [countriesInSpanish[countryCode] ?? countryName].flat();
      const rank = [
        name.replace(/.*\//, ''),
        ...mainCities,
        countryName,
        ...inSpanish,
        ...group,
      ]
        .map((place) => foldText(place.replaceAll('_', ' ')))
        .findIndex((place) => place.includes(wanted));
      const country = locale === 'es' ? inSpanish[0] : countryName;
      return rank < 0
        ? []
        : [
            {
              rank,
              timeZone: name,
              places: `${country}: ${mainCities.join(', ')}`,
            },
          ];
    })
    .sort((a, b) => a.rank - b.rank)
    .slice(0, MOST_RESULTS)
    .map(({ timeZone, places }) => ({ timeZone, places }));
}
