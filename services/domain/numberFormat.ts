/** Groups thousands with commas. The interface is English, so the device locale does not apply. */
export function formatInteger(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** `formatCount(1, 'year')` is "1 year"; `formatCount(2, 'year')` is "2 years". */
export function formatCount(count: number, singularUnit: string): string {
  return `${formatInteger(count)} ${singularUnit}${count === 1 ? '' : 's'}`;
}

export function padWithZeros(value: number, length: number): string {
  return String(value).padStart(length, '0');
}
