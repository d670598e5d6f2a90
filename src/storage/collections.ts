import { z } from 'zod';
import { getBadgeId } from '../domain/badges';
import type {
  Attempt,
  Badge,
  DeckState,
  LessonCompletion,
  MissedItem,
  Mission,
  MissionKey,
  Settings,
  SubmittedMockAttempt,
  UnfinishedMockAttempt,
} from '../types/records';
import * as schemas from './recordSchemas';
import {
  createSegmentAdapter,
  type SegmentAdapter,
  type Segments,
} from './segments';

/** Each property name is also the record type's first storage key. */
export interface RecordByType {
  settings: Settings;
  attempts: Attempt;
  decks: DeckState;
  missions: Mission;
  missedItems: MissedItem;
  badges: Badge;
  lessonCompletions: LessonCompletion;
  unfinishedMockAttempts: UnfinishedMockAttempt;
  submittedMockAttempts: SubmittedMockAttempt;
}

export type RecordType = keyof RecordByType;

export type SegmentedRecords = {
  [Type in RecordType]: Segments<RecordByType[Type]>;
};

interface Collection<Item> extends SegmentAdapter<Item> {
  isValidSegment(value: unknown): value is Item[];
}

interface CollectionOptions<Item> {
  schema: z.ZodType<Item, Item>;
  getId(item: Item): string;
  /** Omitted for a type that is small enough to stay under one key. */
  segmentCapacity?: number;
}

function defineCollection<Item>({
  schema,
  getId,
  segmentCapacity = Infinity,
}: CollectionOptions<Item>): Collection<Item> {
  // Without a JIT, an uncompiled schema costs several times `JSON.parse`.
  const segmentSchema = z.compile(z.array(schema));
  return {
    ...createSegmentAdapter(getId, segmentCapacity),
    isValidSegment: (value): value is Item[] =>
      z.validate(segmentSchema, value),
  };
}

/** The id of the only Settings record. */
export const SETTINGS_ID = 'settings';

export function getMissionId({ competitionId, date }: MissionKey): string {
  return `${competitionId}:${date}`;
}

export const COLLECTIONS: {
  [Type in RecordType]: Collection<RecordByType[Type]>;
} = {
  settings: defineCollection({
    schema: schemas.settingsSchema,
    getId: () => SETTINGS_ID,
  }),
  attempts: defineCollection({
    schema: schemas.attemptSchema,
    getId: attempt => attempt.id,
    segmentCapacity: 100,
  }),
  decks: defineCollection({
    schema: schemas.deckStateSchema,
    getId: deck => deck.trackId,
  }),
  missions: defineCollection<Mission>({
    schema: schemas.missionSchema,
    getId: getMissionId,
    segmentCapacity: 100,
  }),
  missedItems: defineCollection({
    schema: schemas.missedItemSchema,
    getId: missedItem => missedItem.problemId,
    segmentCapacity: 100,
  }),
  badges: defineCollection<Badge>({
    schema: schemas.badgeSchema,
    getId: getBadgeId,
    segmentCapacity: 100,
  }),
  lessonCompletions: defineCollection({
    schema: schemas.lessonCompletionSchema,
    getId: completion => completion.conceptId,
  }),
  unfinishedMockAttempts: defineCollection({
    schema: schemas.unfinishedMockAttemptSchema,
    // A track has at most one unfinished test, so a new one replaces it.
    getId: mockAttempt => mockAttempt.trackId,
  }),
  submittedMockAttempts: defineCollection({
    schema: schemas.submittedMockAttemptSchema,
    getId: mockAttempt => mockAttempt.id,
    segmentCapacity: 4,
  }),
};

export function isRecordType(name: string): name is RecordType {
  return Object.hasOwn(COLLECTIONS, name);
}

export const RECORD_TYPES = Object.keys(COLLECTIONS).filter(isRecordType);

export function buildSegmentedRecords(
  getSegments: <Type extends RecordType>(
    recordType: Type,
  ) => Segments<RecordByType[Type]>,
): SegmentedRecords {
  return {
    settings: getSegments('settings'),
    attempts: getSegments('attempts'),
    decks: getSegments('decks'),
    missions: getSegments('missions'),
    missedItems: getSegments('missedItems'),
    badges: getSegments('badges'),
    lessonCompletions: getSegments('lessonCompletions'),
    unfinishedMockAttempts: getSegments('unfinishedMockAttempts'),
    submittedMockAttempts: getSegments('submittedMockAttempts'),
  };
}
