import generated from './catalogue.generated.json' with { type: 'json' };
import type { Catalogue } from './catalogueTypes';

export const CATALOGUE = generated as Catalogue;
