import { hash, randomBytes } from 'node:crypto';

export function newId(): string {
  return randomBytes(12).toString('hex');
}

export function newSecret(): string {
  return randomBytes(32).toString('base64url');
}

export function digest(data: string | Buffer): string {
  return hash('sha256', data, 'base64url');
}
