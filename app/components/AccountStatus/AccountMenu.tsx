import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../Common/IconButton';
import { MenuSheet, type MenuAction } from '../Common/MenuSheet';
import { SignOutSheet } from '../Settings/SignOutSheet';

type AccountMenuProps = { variant: 'light' | 'dark' };

/** Support, sign-out and deletion for a user who cannot reach Settings. */
export function AccountMenu({ variant }: AccountMenuProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);

  const actions: MenuAction[] = [
    {
      label: t('accountStatus.menu.support'),
      icon: 'help-buoy-outline',
      onPress: () => navigation.navigate('Feedback'),
    },
    {
      label: t('accountStatus.menu.signOut'),
      icon: 'log-out-outline',
      onPress: () => setIsSignOutOpen(true),
    },
    {
      label: t('accountStatus.menu.delete'),
      icon: 'trash-outline',
      tone: 'danger',
      onPress: () => navigation.navigate('DeleteAccount'),
    },
  ];

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        variant={variant}
        label={t('common.more')}
        onPress={() => setIsMenuOpen(true)}
      />
      <MenuSheet
        isOpen={isMenuOpen}
        title={t('accountStatus.menu.title')}
        actions={actions}
        onClose={() => setIsMenuOpen(false)}
      />
      <SignOutSheet isOpen={isSignOutOpen} onClose={() => setIsSignOutOpen(false)} />
    </>
  );
}
