export const MAX_HISTORY_ENTRY_COUNT = 500;

// Homonyms are separate lookups; a sentence is the same in any letter case.
const getLookupKey = ({kind, wordId, query}) =>
  `${kind}:${wordId ?? query.toLowerCase()}`;

const compareNewestFirst = (first, second) =>
  Date.parse(second.at) - Date.parse(first.at);

/** Returns the store of opened words and sentences, newest first. */
export function createHistoryStore({createPersistedStore, clock, createId}) {
  return createPersistedStore({
    name: 'history',
    version: 1,
    initialState: {entries: []},
    createActions: (set, get) => {
      const setEntries = entries =>
        set({entries: entries.slice(0, MAX_HISTORY_ENTRY_COUNT)});

      function addEntry(fields) {
        const entry = {
          id: createId(),
          ...fields,
          at: new Date(clock.now()).toISOString(),
        };
        const lookupKey = getLookupKey(entry);
        setEntries([
          entry,
          ...get().entries.filter(other => getLookupKey(other) !== lookupKey),
        ]);
        return entry.id;
      }

      return {
        /** Returns the id of the new entry. */
        addWord: ({wordId, lemma, cefr, glosses}, {direction, lang}) =>
          addEntry({
            query: lemma,
            kind: 'word',
            wordId,
            direction,
            lang,
            cefr,
            glosses,
          }),

        /** Returns the id of the new entry. */
        addSentence: (text, {lang}) =>
          addEntry({
            query: text,
            kind: 'sentence',
            wordId: null,
            direction: 'et-x',
            lang,
            expressionCount: 0,
          }),

        updateEntry: (id, fields) =>
          setEntries(
            get().entries.map(entry =>
              entry.id === id ? {...entry, ...fields} : entry,
            ),
          ),

        removeEntry: id =>
          setEntries(get().entries.filter(entry => entry.id !== id)),

        /** Undoes removeEntry, unless the lookup has been repeated since. */
        restoreEntry(entry) {
          const {entries} = get();
          if (!entries.map(getLookupKey).includes(getLookupKey(entry))) {
            setEntries([...entries, entry].sort(compareNewestFirst));
          }
        },

        clearHistory: () => setEntries([]),
      };
    },
  });
}
