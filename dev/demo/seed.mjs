import {createFileForm, signIn} from '../stack/apiClient.mjs';
import {DEMO_ACCOUNTS} from './accounts.mjs';
import {seedConference} from './conference.mjs';
import {createSamplePdf} from './samplePdf.mjs';
import {seedWedding} from './wedding.mjs';

async function saveVenueRules(venue) {
  const form = await createSamplePdf('Harvest Hall house rules', [
    'No open flame indoors.',
    'Signature: ______________',
  ]);
  const {fileKey} = await venue.post('/files', createFileForm(form, 'House rules.pdf'));
  const coiRequirements = {
    certificateHolder: 'Harvest Hall LLC, 1200 Main St, Napa, CA 94559',
    additionalInsured: 'Harvest Hall LLC',
    minPerOccurrence: 1_000_000,
    minAggregate: 2_000_000,
  };

  await venue.put('/me/venue-rules', {
    documentRules: [
      {
        type: 'coi',
        title: 'Certificate of insurance',
        dueDaysBefore: 14,
        required: true,
        coiRequirements,
      },
      {
        type: 'venue_doc',
        title: 'Signed house rules',
        dueDaysBefore: 7,
        required: true,
        formFileKey: fileKey,
      },
    ],
    answers: {
      load_in: 'Dock B, through the Vine St gate',
      parking: 'Gravel lot behind the barn',
      wifi: 'HarvestCrew / zinfandel',
      meals: 'In the loft at 6:15 PM',
    },
  });
}

/** Creates the demo through the public API, unless the planner already has a profile. */
export async function seedDemoData(stack) {
  const {user} = await signIn(stack, {email: DEMO_ACCOUNTS.planner.email});
  if (user.role) {
    return;
  }

  const entries = await Promise.all(
    Object.entries(DEMO_ACCOUNTS).map(async ([key, profile]) => [
      key,
      await signIn(stack, profile),
    ]),
  );
  const accounts = Object.fromEntries(entries);
  await saveVenueRules(accounts.venue);
  await seedWedding(accounts);
  await seedConference(accounts);
}
