import zones from '@vvo/tzdb/raw-time-zones.json';
import {lookup as findZoneByZipCode} from 'zipcode-to-timezone';
import {sortBy} from '../../utils/collections';
import {normalizeText} from '../../utils/text';
import {COUNTRY_CODES_BY_ALIAS, MAIN_ZONES_BY_COUNTRY_CODE, REGIONS} from './regions';

const POSTAL_CODE_PATTERNS = {
  US: /\D (\d{5})(-\d{4})?\D*$/,
  CA: /\b[a-z]\d[a-z] ?\d[a-z]\d\b/i,
  AU: /[A-Z]{2} \d{4}\D*$/,
};

/** Returns the words of `text` that have no digits, each preceded by a space. */
function toWordString(text) {
  return normalizeText(text)
    .replace(/\./g, '')
    .split(/[^a-z0-9]+/)
    .filter(word => /^[a-z]+$/.test(word))
    .map(word => ` ${word}`)
    .join('');
}

/** Returns the country whose name, or a longer region name that contains it, ends `words`. */
function findCountry(words) {
  const candidates = [
    ...REGIONS.map(region => ({suffix: toWordString(region.name)})),
    ...zones.map(zone => ({code: zone.countryCode, suffix: toWordString(zone.countryName)})),
    ...Object.entries(COUNTRY_CODES_BY_ALIAS).map(([alias, code]) => ({code, suffix: ` ${alias}`})),
  ];
  // The region "New Mexico" outranks the country "Mexico".
  const [longest] = sortBy(
    candidates.filter(({suffix}) => words.endsWith(suffix)),
    ({suffix}) => -suffix.length,
  );
  return longest?.code ? longest : undefined;
}

function findRegionZone(address, words, countryCode) {
  // Without a known country, only capitals or a comma tell "CT" from "12 Oak Ct".
  const hasCode = code =>
    words.endsWith(toWordString(code)) &&
    (countryCode ||
      address.replace(/\./g, '').includes(code) ||
      new RegExp(`,\\s*${code}\\s*$`, 'i').test(address));
  return REGIONS.find(
    region =>
      (countryCode ?? region.countryCode) === region.countryCode &&
      (words.endsWith(toWordString(region.name)) || hasCode(region.code)),
  )?.timeZone;
}

function findZipCodeZone(address) {
  const name = findZoneByZipCode(address.match(POSTAL_CODE_PATTERNS.US)?.[1]);
  return zones.find(zone => zone.countryCode === 'US' && zone.group.includes(name))?.name;
}

function findCountryZone(words, countryCode) {
  const countryZones = zones.filter(zone => zone.countryCode === countryCode);
  const cityZone = countryZones.find(zone =>
    zone.mainCities.some(city => city !== '' && `${words} `.includes(`${toWordString(city)} `)),
  );
  return (
    (countryZones.length === 1 ? countryZones[0] : cityZone)?.name ??
    MAIN_ZONES_BY_COUNTRY_CODE[countryCode]
  );
}

function findCityZone(words) {
  const cityZones = zones.filter(zone =>
    zone.mainCities.some(city => city !== '' && words.endsWith(toWordString(city))),
  );
  return cityZones.length === 1 ? cityZones[0].name : undefined;
}

/** Returns the IANA zone that the end of a street address suggests, or undefined. */
export function suggestTimeZone(address) {
  const allWords = toWordString(address);
  const country = findCountry(allWords);
  const words = allWords.slice(0, allWords.length - (country?.suffix.length ?? 0));
  const countryCode =
    country?.code ??
    Object.keys(POSTAL_CODE_PATTERNS).find(code => POSTAL_CODE_PATTERNS[code].test(address));

  const regionZone = findRegionZone(address, words, countryCode);
  if (regionZone) {
    // Several states span two zones, which only the ZIP code tells apart.
    return (countryCode === 'US' && findZipCodeZone(address)) || regionZone;
  }
  return country ? findCountryZone(words, country.code) : findCityZone(words);
}
