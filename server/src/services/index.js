import { createCatalogue } from './catalogue/index.js';
import { createCovers } from './covers/index.js';
import { createRecommender } from './discover/index.js';
import { createImporter } from './import/index.js';
import { createSearch } from './search/index.js';
import { createHandOff } from './sign-in/handOff.js';
import { createProviders } from './sign-in/providers/index.js';
import { createSweeper } from './sign-in/sweeper.js';

/**
 * The real services, as a release runs them. One with background work has `start` and `stop`.
 * @param {{db: object, settings: object, log: object, endpoints?: object}} context `endpoints` are
 *   the sign-in providers' addresses, where they are not the real ones.
 */
export function createServices(context) {
  const search = createSearch(context);
  const providers = createProviders(context);
  return {
    search,
    catalogue: createCatalogue({ ...context, onGamesSaved: search.indexGames }),
    covers: createCovers(context),
    recommender: createRecommender(context),
    importer: createImporter({ ...context, search }),
    providers,
    handOff: createHandOff({ ...context, providers }),
    sweeper: createSweeper({ ...context, providers }),
  };
}
