import type { MemberSummary } from '../../../domain/contract/views';
import type { SheetProps } from '../Common/Sheet';

export type NamedMember = Pick<MemberSummary, 'id' | 'displayName'>;

export type MemberSheetProps = Pick<SheetProps, 'isOpen' | 'onClose' | 'onDismissed'> & {
  member: NamedMember;
};
