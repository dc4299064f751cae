export const ANSWER_TYPES = {
  number: {label: 'Number'},
  boolean: {label: 'Yes or no'},
  text: {label: 'Text'},
  timeRange: {label: 'Time range'},
};

export function formatAnswer(answerType, value, formatter) {
  switch (answerType) {
    case 'boolean':
      return value === 'true' ? 'Yes' : 'No';
    case 'timeRange':
      return value.split('-').map(formatter.formatWallClockTime).join(' – ');
    default:
      return value;
  }
}

/** Returns whether two `HH:mm-HH:mm` ranges overlap. Either may pass midnight. */
function areRangesOverlapping(left, right) {
  const containsStart = (range, other) => {
    const [start, end] = range.split('-');
    const [time] = other.split('-');
    return start < end ? start <= time && time < end : start <= time || time < end;
  };
  return containsStart(left, right) || containsStart(right, left);
}

/** Returns the vendors' `responses` to `question`, their `total`, and the vendors who owe one. */
export function summarizeQuestion(question, vendors, answers) {
  const valuesByVendorId = new Map(
    answers
      .filter(answer => answer.questionId === question.id)
      .map(answer => [answer.vendorId, answer.value]),
  );
  const askedVendors = vendors.filter(
    vendor => question.trade === 'all' || question.trade === vendor.trade,
  );
  const responses = askedVendors
    .filter(vendor => valuesByVendorId.has(vendor.id))
    .map(vendor => ({vendor, value: valuesByVendorId.get(vendor.id)}));
  const summary = {
    responses,
    unansweredVendors: askedVendors.filter(vendor => !valuesByVendorId.has(vendor.id)),
  };

  switch (question.answerType) {
    case 'number':
      return {...summary, total: responses.reduce((sum, {value}) => sum + Number(value), 0)};
    case 'boolean':
      return {...summary, total: responses.filter(({value}) => value === 'true').length};
    case 'timeRange': {
      const hasOverlap = response =>
        responses.some(
          other => other !== response && areRangesOverlapping(response.value, other.value),
        );
      const windows = responses.map(response => ({...response, hasOverlap: hasOverlap(response)}));
      return {
        ...summary,
        responses: windows.sort((left, right) => (left.value < right.value ? -1 : 1)),
      };
    }
    default:
      return summary;
  }
}
