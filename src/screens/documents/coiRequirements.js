const formatLimit = amount => amount && `at least $${amount.toLocaleString('en-US')}`;

/** Returns `{label, value}` for each requirement that is set. */
export function listCoiRequirements(requirements) {
  return [
    {label: 'Certificate holder', value: requirements?.certificateHolder},
    {label: 'Additional insured', value: requirements?.additionalInsured},
    {label: 'Each occurrence', value: formatLimit(requirements?.minPerOccurrence)},
    {label: 'General aggregate', value: formatLimit(requirements?.minAggregate)},
    {label: 'Liquor liability', value: requirements?.requiresLiquorLiability && 'required'},
  ].filter(requirement => requirement.value);
}

export function buildBrokerMessage(request, event, formatter) {
  return [
    `Please issue a certificate of insurance for ${event.name}.`,
    `Event date: ${formatter.formatDate(event.startsAt)}`,
    `Coverage must extend past: ${formatter.formatDate(event.endsAt)}`,
    event.venueName && `Venue: ${[event.venueName, event.venueAddress].filter(Boolean).join(', ')}`,
    ...listCoiRequirements(request.coiRequirements).map(({label, value}) => `${label}: ${value}`),
    request.instructions,
    `Needed by: ${formatter.formatDate(request.dueAt)}`,
  ]
    .filter(Boolean)
    .join('\n');
}
