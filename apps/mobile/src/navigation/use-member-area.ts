import * as memberArea from './member-area';

export type MemberArea = typeof memberArea;

export function useMemberArea(_isNeeded: boolean): MemberArea | undefined {
  return memberArea;
}
