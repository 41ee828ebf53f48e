/** Sends a file's content to POST /import/preview as `player`. */
export async function previewImport(
  { url },
  player,
  content,
  { type = 'text/csv', ...query } = {},
) {
  const response = await fetch(`${url}/import/preview?${new URLSearchParams(query)}`, {
    method: 'POST',
    headers: { authorization: `Bearer ${player.sessionToken}`, 'content-type': type },
    body: content,
  });
  return { status: response.status, body: await response.json() };
}
