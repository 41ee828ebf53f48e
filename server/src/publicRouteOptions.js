/** For routes that let anyone create rows: no session, and a tighter limit per address. */
export function createPublicRouteOptions(settings) {
  const rateLimit = { max: settings.SIGN_INS_PER_MINUTE, keyGenerator: ({ ip }) => ip };
  return {
    config: { public: true, rateLimit },
    // A sign-in that runs in a pop-up must be able to answer the window that opened it.
    helmet: { crossOriginOpenerPolicy: false },
    // A link preview's HEAD request must not spend a single-use secret.
    exposeHeadRoute: false,
  };
}
