import { persisted } from './persistence';
import { browsingSlice } from './slices/browsing';
import { receiptsSlice } from './slices/receipts';
import { seenStationsSlice } from './slices/seen-stations';
import { ticketsSlice } from './slices/tickets';
import { unsentNotesSlice } from './slices/unsent-notes';

export const tabReducers = {
  browsing: persisted(browsingSlice),
  seenStations: persisted(seenStationsSlice),
  receipts: persisted(receiptsSlice),
  tickets: persisted(ticketsSlice),
  unsentNotes: persisted(unsentNotesSlice, { outlastsExpiry: true }),
};
