import firstUniverse from './01-first-universe.json';
import boards from './02-boards.json';
import links from './03-links.json';
import tables from './04-tables.json';
import queries from './05-queries.json';
import automations from './06-automations.json';

export function loadBundledTutorials(): unknown[] {
  return [firstUniverse, boards, links, tables, queries, automations];
}
