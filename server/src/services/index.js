import { createCatalogue } from './catalogue/index.js';
import { createCovers } from './covers/index.js';
import { createRecommender } from './discover/index.js';
import { createSearch } from './search/index.js';
import { createProviders } from './sign-in/index.js';

/**
 * The real services, as a release runs them. One with background work has `start` and `stop`.
 * @param {{db: object, settings: object, log: object}} context
 */
export function createServices(context) {
  const search = createSearch(context);
  return {
    search,
    catalogue: createCatalogue({ ...context, onGamesSaved: search.indexGames }),
    covers: createCovers(context),
    recommender: createRecommender(context),
    providers: createProviders(context),
  };
}
