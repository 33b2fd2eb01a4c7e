declare module 'sql.js-3.22' {
  type Value = string | number | null;

  export interface Statement {
    bind(values: readonly Value[]): boolean;
    step(): boolean;
    getAsObject(): Record<string, Value>;
    free(): boolean;
  }

  export interface Database {
    prepare(sql: string): Statement;
    run(sql: string): void;
    export(): Uint8Array;
    close(): void;
  }

  const sqlite: { Database: new (data?: Uint8Array) => Database };
  export default sqlite;
}
