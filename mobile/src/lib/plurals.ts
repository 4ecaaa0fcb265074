export function formatCount(count: number, singular: string, plural: string = `${singular}s`): string {
  // toLocaleString builds a number formatter on each call, which is slow on a phone.
  const digits = count < 1000 ? String(count) : count.toLocaleString('en');
  return `${digits} ${count === 1 ? singular : plural}`;
}
