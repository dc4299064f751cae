import {tokenize} from 'linkifyjs';
import {buildPhoneUrl} from '../../utils/members';

const PHONE_PATTERN = /(\+?\(?\d(?:[ ().-]{0,2}\d){6,14})/;
const DATE_PATTERN = /\d{4}-\d\d-\d\d|^\d\d?[.-]\d\d?[.-]\d{4}/;
const SAFE_URL_PATTERN = /^(https?|mailto):/i;

function splitPhoneNumbers(text) {
  // With a capture group, `split` puts the matches at the odd indexes.
  return text
    .split(PHONE_PATTERN)
    .map((part, index) =>
      index % 2 === 1 && !DATE_PATTERN.test(part)
        ? {text: part, url: buildPhoneUrl(part)}
        : {text: part},
    );
}

/** Splits `text` into `{text, url?}` segments at web addresses, email addresses and phone numbers. */
export function splitLinks(text) {
  return tokenize(text)
    .flatMap(token =>
      token.isLink && SAFE_URL_PATTERN.test(token.toHref('https'))
        ? {text: token.toString(), url: token.toHref('https')}
        : splitPhoneNumbers(token.toString()),
    )
    .filter(segment => segment.text !== '');
}
