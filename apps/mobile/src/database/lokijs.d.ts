declare module 'lokijs/src/incremental-indexeddb-adapter' {
  export default class IncrementalIndexedDBAdapter {
    /** `result` is null for an absent database, and an Error or an Event after a failure. */
    loadDatabase(dbName: string, callback: (result: object | null) => void): void;
    deleteDatabase(dbName: string, callback: (result: { success: boolean }) => void): void;
  }
}
