import { i18n } from '../../../i18n';
import { indexById, splitIntoChunks } from '../../../models/arrays';
import { createObjectItem } from '../../../models/automations/values';
import { UserFacingError } from '../../../models/errors';
import {
  createLinkId,
  DEPENDENCY_KIND,
  normalizeLinkKind,
  type Relation,
} from '../../../models/links';
import type { Link } from '../../../models/records';
import { LinkRepository } from '../../../repositories/LinkRepository';
import { RelationRepository } from '../../../repositories/RelationRepository';
import { DependencyCycleError } from '../../links/linkErrors';
import { validateLinkKind } from '../../links/linkWrites';
import { createBaseRecord } from '../../objects/recordFactory';
import type { WriteTransaction } from '../../objects/WriteTransaction';
import { getLiveHeaders } from '../liveObjects';
import type { StepDefinition } from '../StepDefinition';
import { createOptions, OBJECTS_INPUT, OBJECTS_OUTPUT } from './descriptors';

// Each object adds two subqueries, which SQLite needs memory to prepare.
const OBJECTS_PER_STATEMENT = 25;
const NO_LIMIT = -1;
// Two lists multiply, so two queries could otherwise make millions of links.
const MAX_LINK_COUNT = 10_000;

const INVERSE_KINDS = new Map([
  ['parent', 'child'],
  ['child', 'parent'],
]);

/** The source of an incoming `parent` link is a child, as the Links panel shows it. */
function hasLinkKind(
  { origin, direction, name }: Relation,
  kind: string,
): boolean {
  const shownKind =
    direction === 'incoming' ? INVERSE_KINDS.get(name) ?? name : name;
  return origin === 'link' && shownKind === kind;
}

/** Links each source to each target other than itself. Returns the links that did not exist. */
async function createMissingLinks(
  transaction: WriteTransaction,
  fromIds: readonly string[],
  toIds: readonly string[],
  kind: string,
): Promise<Link[]> {
  const linkCount = fromIds.length * toIds.length;
  if (linkCount > MAX_LINK_COUNT) {
    throw new UserFacingError(
      `Too many links: linkCount=${linkCount}, limit=${MAX_LINK_COUNT}`,
      'steps.errors.tooManyLinks',
      { limit: MAX_LINK_COUNT },
    );
  }
  const { sql, currentTime } = transaction;
  await getLiveHeaders(sql, [...fromIds, ...toIds]);
  const links = fromIds.flatMap(fromId =>
    toIds
      .filter(toId => toId !== fromId)
      .map(toId => ({
        ...createBaseRecord(createLinkId(fromId, toId, kind), currentTime),
        fromId,
        toId,
        kind,
      })),
  );
  const repository = new LinkRepository(sql);
  const storedLinks = indexById(
    await repository.findByIds(links.map(link => link.id)),
  );
  const newLinks = await transaction.saveLinks(
    links.filter(link => storedLinks.get(link.id)?.deletedAt !== null),
  );
  for (const { fromId, toId } of kind === DEPENDENCY_KIND ? newLinks : []) {
    if (await repository.hasDependencyPath(toId, fromId)) {
      throw new DependencyCycleError(fromId, toId);
    }
  }
  return newLinks;
}

const getLinkedObjects: StepDefinition = {
  kind: 'getLinkedObjects',
  category: 'objects',
  icon: 'link-variant',
  objectTypeIds: [],
  parameters: [
    OBJECTS_INPUT,
    {
      key: 'direction',
      kind: 'choice',
      options: createOptions(
        ['both', 'outgoing', 'incoming'],
        value => `steps.options.direction.${value}`,
      ),
      defaultValue: 'both',
    },
    { key: 'type', kind: 'type', prefix: 'to', placeholder: 'any' },
    { key: 'relation', kind: 'relation', prefix: 'as', placeholder: 'any' },
  ],
  output: 'object',
  outputOriginKey: 'type',
  async runStep({ args, runRead }) {
    const direction = args.getOption('direction');
    const typeId = args.getOption('type');
    const kind = normalizeLinkKind(args.getOption('relation'));
    const pages: Relation[][] = [];
    for (const ids of splitIntoChunks(
      args.listObjectIds('objects'),
      OBJECTS_PER_STATEMENT,
    )) {
      pages.push(
        await runRead(sql =>
          new RelationRepository(sql).listFirstRelations(ids, NO_LIMIT),
        ),
      );
    }
    const objects = pages
      .flat()
      .filter(
        relation =>
          relation.origin !== 'container' &&
          (direction === 'both' || relation.direction === direction) &&
          (typeId === '' || relation.object.typeId === typeId) &&
          (kind === '' || hasLinkKind(relation, kind)),
      )
      .map(relation => createObjectItem(relation.object));
    return { value: [...indexById(objects).values()] };
  },
};

const linkObjects: StepDefinition = {
  kind: 'linkObjects',
  category: 'objects',
  icon: 'link-variant-plus',
  objectTypeIds: [],
  parameters: [
    OBJECTS_INPUT,
    { key: 'targets', kind: 'objects', prefix: 'to' },
    {
      key: 'relation',
      kind: 'relation',
      prefix: 'as',
      defaultValue: 'reference',
    },
  ],
  ...OBJECTS_OUTPUT,
  async runStep({ args, runWrite }) {
    const links = await runWrite(transaction =>
      createMissingLinks(
        transaction,
        args.listObjectIds('objects'),
        args.listObjectIds('targets'),
        validateLinkKind(args.getOption('relation')),
      ),
    );
    return {
      value: args.listObjects('objects'),
      summary: i18n.t('steps.summaries.linkCount', { count: links.length }),
    };
  },
};

export const LINK_STEPS = [getLinkedObjects, linkObjects];
