import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../adapters';

/** Names the database file, so a different value hides all existing records. */
const DATABASE_NAME = 'fivefold';

export const storage: KeyValueStorage = createAsyncStorage(DATABASE_NAME);
