/** States and provinces by their predominant time zone, as `CODE Name` entries. */
const REGIONS_BY_COUNTRY_AND_ZONE = {
  US: {
    'America/New_York': [
      'CT Connecticut',
      'DC District of Columbia',
      'DE Delaware',
      'FL Florida',
      'GA Georgia',
      'IN Indiana',
      'KY Kentucky',
      'MA Massachusetts',
      'MD Maryland',
      'ME Maine',
      'MI Michigan',
      'NC North Carolina',
      'NH New Hampshire',
      'NJ New Jersey',
      'NY New York',
      'OH Ohio',
      'PA Pennsylvania',
      'RI Rhode Island',
      'SC South Carolina',
      'VA Virginia',
      'VT Vermont',
      'WV West Virginia',
    ],
    'America/Chicago': [
      'AL Alabama',
      'AR Arkansas',
      'IA Iowa',
      'IL Illinois',
      'KS Kansas',
      'LA Louisiana',
      'MN Minnesota',
      'MO Missouri',
      'MS Mississippi',
      'ND North Dakota',
      'NE Nebraska',
      'OK Oklahoma',
      'SD South Dakota',
      'TN Tennessee',
      'TX Texas',
      'WI Wisconsin',
    ],
    'America/Denver': [
      'CO Colorado',
      'ID Idaho',
      'MT Montana',
      'NM New Mexico',
      'UT Utah',
      'WY Wyoming',
    ],
    'America/Phoenix': ['AZ Arizona'],
    'America/Los_Angeles': ['CA California', 'NV Nevada', 'OR Oregon', 'WA Washington'],
    'America/Anchorage': ['AK Alaska'],
    'Pacific/Honolulu': ['HI Hawaii'],
    'America/Puerto_Rico': ['PR Puerto Rico'],
  },
  CA: {
    'America/Vancouver': ['BC British Columbia'],
    'America/Edmonton': ['AB Alberta'],
    'America/Regina': ['SK Saskatchewan'],
    'America/Winnipeg': ['MB Manitoba'],
    'America/Toronto': ['ON Ontario', 'QC Quebec'],
    'America/Halifax': ['NB New Brunswick', 'NS Nova Scotia', 'PE Prince Edward Island'],
    'America/St_Johns': ['NL Newfoundland'],
    'America/Whitehorse': ['YT Yukon'],
  },
  AU: {
    'Australia/Sydney': [
      'NSW New South Wales',
      'ACT Australian Capital Territory',
      'TAS Tasmania',
      'VIC Victoria',
    ],
    'Australia/Brisbane': ['QLD Queensland'],
    'Australia/Adelaide': ['SA South Australia'],
    'Australia/Darwin': ['NT Northern Territory'],
    'Australia/Perth': ['WA Western Australia'],
  },
};

export const REGIONS = Object.entries(REGIONS_BY_COUNTRY_AND_ZONE).flatMap(
  ([countryCode, regionsByZone]) =>
    Object.entries(regionsByZone).flatMap(([timeZone, entries]) =>
      entries.map(entry => {
        const [code, ...nameWords] = entry.split(' ');
        return {countryCode, timeZone, code, name: nameWords.join(' ')};
      }),
    ),
);

/** Country names that the time zone database does not list. */
export const COUNTRY_CODES_BY_ALIAS = {
  usa: 'US',
  us: 'US',
  uk: 'GB',
  england: 'GB',
  scotland: 'GB',
  wales: 'GB',
  'northern ireland': 'GB',
  deutschland: 'DE',
  osterreich: 'AT',
  schweiz: 'CH',
  suisse: 'CH',
  espana: 'ES',
  italia: 'IT',
  netherlands: 'NL',
  nederland: 'NL',
  brasil: 'BR',
};

/** The predominant zone of countries whose other zones cover few people. */
export const MAIN_ZONES_BY_COUNTRY_CODE = {
  BR: 'America/Sao_Paulo',
  CL: 'America/Santiago',
  CN: 'Asia/Shanghai',
  ES: 'Europe/Madrid',
  MX: 'America/Mexico_City',
  NZ: 'Pacific/Auckland',
  PT: 'Europe/Lisbon',
};
