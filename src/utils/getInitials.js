/** Returns the first letter or digit of the first two words of `name`. */
export default function getInitials(name) {
  return name
    .split(/\s+/)
    .flatMap(word => word.match(/[\p{L}\p{N}]/u) ?? [])
    .slice(0, 2)
    .join('')
    .toUpperCase();
}
