import { UserFacingError, type MessageValues } from '../../models/errors';

type BackupErrorCode =
  | 'damaged'
  | 'encrypted'
  | 'invalidImage'
  | 'invalidJson'
  | 'invalidMember'
  | 'invalidRecord'
  | 'newer'
  | 'notUtf8'
  | 'recoveryCopy'
  | 'truncated'
  | 'wrongKind';

export class BackupError extends UserFacingError {
  constructor(code: BackupErrorCode, values: MessageValues = {}) {
    super(
      `Backup rejected: code=${code}, values=${JSON.stringify(values)}`,
      `restore.errors.${code}`,
      values,
    );
  }
}
