const createVendor = (trade, name, company, email, phone) => ({
  role: 'vendor',
  trade,
  name,
  company,
  email,
  phone,
});

/** The fictional people of the demo. The preview offers each as a test login. */
export const DEMO_ACCOUNTS = {
  planner: {
    role: 'planner',
    name: 'Maya Okafor',
    company: 'Okafor Events',
    email: 'maya@okafor.example',
    phone: '(707) 555-0110',
  },
  venue: {
    role: 'venue',
    name: 'Tom Lindqvist',
    company: 'Harvest Hall',
    email: 'tom@harvesthall.example',
    phone: '(707) 555-0121',
  },
  catering: createVendor(
    'catering',
    'Rosa Delgado',
    'Fig & Olive Catering',
    'rosa@figandolive.example',
    '(707) 555-0132',
  ),
  av: createVendor('av', 'Dev Patel', 'Northlight AV', 'dev@northlight.example', '(415) 555-0143'),
  photo: createVendor(
    'photo',
    'June Park',
    'June Park Photography',
    'june@junepark.example',
    '(415) 555-0154',
  ),
  florist: createVendor(
    'florist',
    'Chloé Martin',
    'Bloom & Vine',
    'chloe@bloomandvine.example',
    '(707) 555-0165',
  ),
  rentals: createVendor(
    'rentals',
    'Sam Whitaker',
    'Valley Party Rentals',
    'sam@valleyparty.example',
    '(707) 555-0176',
  ),
  music: createVendor(
    'music',
    'Nikos Pappas',
    'The Late Set',
    'nikos@thelateset.example',
    '(510) 555-0187',
  ),
  other: createVendor(
    'other',
    'Ada Brooks',
    'Silverado Shuttles',
    'ada@silveradoshuttles.example',
    '(707) 555-0198',
  ),
};
