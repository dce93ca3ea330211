import bundled from '../assets/data/catalogue.json';
import type { Catalogue } from '../domain/catalogue';

// A test holds the file to its schema, so the app need not check it at every launch.
export const bundledCatalogue = bundled as Catalogue;
