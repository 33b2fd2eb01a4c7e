export class HttpError extends Error {
  constructor(readonly status: number, readonly code: string) {
    super(`Request was refused: status=${status}, code=${code}`);
  }
}
