/** The license of a package, font or picture set that ships in the app. */
export interface License {
  name: string;
  /** An SPDX identifier, such as `MIT`. */
  licenseId: string;
  paragraphs: string[];
}

interface PackedLicense extends Omit<License, 'paragraphs'> {
  paragraphIndexes: number[];
}

/** Most licenses differ only in their copyright line, so each distinct paragraph is stored once. */
export interface PackedLicenses {
  licenses: PackedLicense[];
  paragraphs: string[];
}
