/** What the customer added to the town's name. */
export function streetOfLabel(label: string, town: string): string {
  if (label === town) return "";
  return label.endsWith(`, ${town}`) ? label.slice(0, -town.length - 2) : label;
}

export function addressLabel(street: string, town: string): string {
  const typed = street.trim();
  if (!typed) return town;
  return typed.toLowerCase().endsWith(town.toLowerCase())
    ? typed
    : `${typed}, ${town}`;
}
