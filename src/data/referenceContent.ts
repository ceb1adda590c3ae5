import type { ReferenceContent } from '../types/reference';
import { REGULATION_LINKS } from './regulationLinks';
import { SEASONS } from './seasons';
import { GAME_BIRDS } from './species/gameBirds';
import { GAME_PREDATORS } from './species/gamePredators';
import { HOOFED_GAME } from './species/hoofedGame';
import { PROTECTED_BIRDS } from './species/protectedBirds';
import { PROTECTED_PREDATORS } from './species/protectedPredators';
import { PROTECTED_SMALL_MAMMALS } from './species/protectedSmallMammals';
import { SMALL_GAME } from './species/smallGame';

export const REFERENCE_CONTENT: ReferenceContent = {
  version: '2027-01-08',
  seasonsDecree: 'Uredba o določitvi divjadi in lovnih dob (Uradni list RS, št. 101/04 in 81/14)',
  species: [
    ...HOOFED_GAME,
    ...SMALL_GAME,
    ...GAME_BIRDS,
    ...GAME_PREDATORS,
    ...PROTECTED_PREDATORS,
    ...PROTECTED_SMALL_MAMMALS,
    ...PROTECTED_BIRDS,
  ],
  seasons: SEASONS,
  regulationLinks: REGULATION_LINKS,
};
