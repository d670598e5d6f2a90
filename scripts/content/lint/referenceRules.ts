import type { ContentError } from '../load/contentErrors';
import { COMPETITIONS_PATH, CURRICULUM_PATH } from '../load/contentPaths';
import type { Content } from '../load/loadContent';
import { checkField } from './fieldErrors';

/** Checks that `records` have unique ids, and that `field` lists only ids of `records`. */
function checkReferences<Field extends string>(
  filePath: string,
  records: readonly ({ id: string } & Record<Field, string[]>)[],
  field: Field,
): ContentError[] {
  const ids = records.map(record => record.id);
  return records.flatMap((record, index) =>
    [
      ...checkField(ids.indexOf(record.id) === index, 'id', 'is repeated'),
      ...record[field].flatMap(id =>
        checkField(ids.includes(id), field, `"${id}" is not defined`),
      ),
    ].map(error => ({ filePath, id: record.id, ...error })),
  );
}

export function findReferenceErrors({
  tracks,
  curriculum,
}: Content): ContentError[] {
  return [
    ...checkReferences(COMPETITIONS_PATH, tracks, 'mockSourceTrackIds'),
    ...checkReferences(CURRICULUM_PATH, curriculum, 'prerequisiteIds'),
  ];
}
