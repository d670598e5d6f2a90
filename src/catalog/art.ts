import artSvgs from './generated/art.json';

/** The name of a file in assets/art, without its extension. */
export type ArtName = keyof typeof artSvgs;

export function getArtSvg(name: ArtName): string {
  return artSvgs[name];
}
