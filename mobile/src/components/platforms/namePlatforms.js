/** The first few by name, and a count of the rest: "Switch, PC +3". */
export function namePlatforms(platforms, most = 2) {
  const names = platforms.slice(0, most).map(({ shortName }) => shortName);
  return names.join(', ') + (platforms.length > most ? `\u00a0+${platforms.length - most}` : '');
}
