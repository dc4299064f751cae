import {emailSchema} from '../../utils/validation';

/** Extracts the addresses from pasted text, such as a To line or a spreadsheet column. */
export function parseEmailList(text = '') {
  const candidates = text
    .toLowerCase()
    .split(/[\s,;:<>()[\]"“”|]+/)
    .filter(word => word.includes('@'))
    .map(word => word.replace(/^['‘.]+|['’.!?]+$/g, ''));
  const uniqueCandidates = [...new Set(candidates)];
  return {
    emails: uniqueCandidates.filter(candidate => emailSchema.isValidSync(candidate)),
    invalidEntries: uniqueCandidates.filter(candidate => !emailSchema.isValidSync(candidate)),
  };
}
