/** Draws a game's cover as an SVG of `game.cover.width` by `game.cover.height`. */
export function drawCover({ id, cover: { width, height } }) {
  const hue = (id * 47) % 360;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 60 80" preserveAspectRatio="xMidYMid slice">
    <rect width="60" height="80" fill="hsl(${hue},60%,60%)"/><circle cx="30" cy="36" r="12" fill="#fff4d6"/>
    <path d="M0 56 18 40 32 54 44 44 60 58V80H0Z" fill="hsl(${hue},50%,20%)"/></svg>`;
}
