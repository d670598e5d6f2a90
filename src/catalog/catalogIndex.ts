import { loadData } from './generated/modules/index';

export const CATALOG_INDEX = loadData();
