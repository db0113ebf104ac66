/** About two lines of a title or a row. */
const MAX_NAME_LENGTH = 40;
const DESTINATION_SEPARATOR = ') - ';

/**
 * Most road names read "junction of highway N (km …) - destination", and points and sites can be named after them.
 * Such a name loses its start when it is long, because an ellipsis at the end would hide the destination.
 */
export function shortenName(name: string): string {
  const separatorIndex = name.indexOf(DESTINATION_SEPARATOR);
  if (name.length <= MAX_NAME_LENGTH || separatorIndex === -1) return name;
  return `…${name.slice(separatorIndex + DESTINATION_SEPARATOR.length)}`;
}
