import { MAX_PARAMETER_COUNT } from '../../database/SqlExecutor';
import { removeNulCharacters } from '../../models/text';

/** Collects the numbered parameters of one statement. All are strings, as Android binds them. */
export class SqlParameters {
  private readonly numbersByValue = new Map<string, number>();

  /** Returns the SQL that stands for `value`. The statement must use it. */
  bindValue(value: string | number): string {
    const text = removeNulCharacters(String(value));
    if (!this.numbersByValue.has(text)) {
      // A query with hundreds of different values can use up the parameters.
      if (this.numbersByValue.size === MAX_PARAMETER_COUNT) {
        return `'${text.replaceAll("'", "''")}'`;
      }
      this.numbersByValue.set(text, this.numbersByValue.size + 1);
    }
    return `?${this.numbersByValue.get(text)}`;
  }

  bindList(values: readonly string[]): string {
    return values.map(value => this.bindValue(value)).join(', ');
  }

  listValues(): string[] {
    return Array.from(this.numbersByValue.keys());
  }
}
