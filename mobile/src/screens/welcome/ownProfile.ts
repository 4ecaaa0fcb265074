/** TextRow props that Create Household and Join Household share. */
export const OWN_NAME_FIELD = {
  name: 'displayName',
  label: 'Your name',
  placeholder: 'First name',
  autoComplete: 'given-name',
  autoCapitalize: 'words',
  autoCorrect: false,
  enterKeyHint: 'done',
} as const;

export const OWN_PROFILE_FOOTER = 'Your name and colour mark your events and chores.';
