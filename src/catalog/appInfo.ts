import type { License } from '../types/licenses';
import appInfo from './generated/appInfo.json';
import { loadData as loadPackedLicenses } from './generated/modules/licenses';

export const APP_VERSION = appInfo.version;

/** Parses the license texts on every call, so that they stay in memory only while they are shown. */
export function loadLicenses(): License[] {
  const { licenses, paragraphs } = loadPackedLicenses();
  return licenses.map(({ paragraphIndexes, ...license }) => ({
    ...license,
    paragraphs: paragraphIndexes.map(index => paragraphs[index]),
  }));
}
