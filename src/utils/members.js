export const ROLES = {
  planner: {label: 'Planner', icon: 'clipboard-outline'},
  venue: {label: 'Venue', icon: 'business-outline'},
  vendor: {label: 'Vendor', icon: 'storefront-outline'},
};

export const TRADES = {
  catering: {label: 'Catering', icon: 'restaurant-outline'},
  av: {label: 'AV', icon: 'volume-high-outline'},
  photo: {label: 'Photo', icon: 'camera-outline'},
  florist: {label: 'Florist', icon: 'flower-outline'},
  rentals: {label: 'Rentals', icon: 'cube-outline'},
  music: {label: 'Music', icon: 'musical-notes-outline'},
  other: {label: 'Other', icon: 'briefcase-outline'},
};

export function isOrganizerRole(role) {
  return role === 'planner' || role === 'venue';
}

export function hasAccepted(member) {
  return member.inviteState === 'accepted';
}

/** Returns the label and icon of a vendor's trade, or else of the member's role. */
export function getMemberCategory(member) {
  return member.trade && member.trade !== 'other' ? TRADES[member.trade] : ROLES[member.role];
}

export function toMemberOption(member) {
  const {label, icon} = getMemberCategory(member);
  return {value: member.id, label: member.displayName, detail: label, icon};
}

export function buildPhoneUrl(phone) {
  const [numberWithoutExtension] = phone.split(/x|ext/i);
  return `tel:${numberWithoutExtension.replace('(0)', '').replace(/[^\d+]/g, '')}`;
}
