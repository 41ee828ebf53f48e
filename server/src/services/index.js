/** The real services, as a release runs them. */
export function createServices() {
  return {};
}
