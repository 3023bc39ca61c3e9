import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '../Common/Button';

type MemberActionButtonProps = ButtonProps & { member: { displayName: string } };

/** A list repeats the same labels, so the accessible name adds whom the button is for. */
export function MemberActionButton({ member, ...buttonProps }: MemberActionButtonProps) {
  const { t } = useTranslation();
  const name = t('common.labelWithValue', { label: buttonProps.label, value: member.displayName });
  return <Button variant="washed" size="compact" aria-label={name} {...buttonProps} />;
}
