export const SAMPLE_ADULTS = [
  { email: 'alex@example.com', name: 'Alex', colour: '#4F9DF5', role: 'Owner' },
  { email: 'sam@example.com', name: 'Sam', colour: '#81C784', role: 'Adult' },
] as const;
