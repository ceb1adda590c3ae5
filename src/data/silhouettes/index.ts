import { BIRD_SILHOUETTES } from './birds';
import { HOOFED_GAME_SILHOUETTES } from './hoofedGame';
import { PREDATOR_SILHOUETTES } from './predators';
import { SMALL_GAME_SILHOUETTES } from './smallGame';

export const SILHOUETTE_VIEW_BOX = '0 0 512 512';

/** SVG path data by `Species.iconKey`: one filled path each, with the nonzero fill rule. */
export const SILHOUETTES: Readonly<Record<string, string>> = {
  ...HOOFED_GAME_SILHOUETTES,
  ...SMALL_GAME_SILHOUETTES,
  ...BIRD_SILHOUETTES,
  ...PREDATOR_SILHOUETTES,
};
