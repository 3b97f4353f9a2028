/** Never ends inside a surrogate pair, which providers reject as invalid JSON text. */
export function truncateText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(/\p{Surrogate}$/u, "");
}
