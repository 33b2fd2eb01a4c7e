import { UserFacingError } from '../../models/errors';
import { MAX_LINK_KIND_LENGTH } from '../../models/links';

export class SelfLinkError extends UserFacingError {
  constructor(objectId: string) {
    super(`Link ends must differ: objectId=${objectId}`, 'links.errors.self');
  }
}

export class DuplicateLinkError extends UserFacingError {
  constructor(linkId: string) {
    super(`Link already exists: linkId=${linkId}`, 'links.errors.duplicate');
  }
}

export class DependencyCycleError extends UserFacingError {
  constructor(fromId: string, toId: string) {
    super(
      `Dependency closes a cycle: fromId=${fromId}, toId=${toId}`,
      'links.errors.cycle',
    );
  }
}

export class LinkKindLengthError extends UserFacingError {
  constructor(length: number) {
    super(
      `Link kind has an invalid length: length=${length}`,
      'links.errors.kindLength',
      { limit: MAX_LINK_KIND_LENGTH },
    );
  }
}
