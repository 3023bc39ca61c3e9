import { Avatar } from '../../app/components/Common/Avatar';
import { Chip } from '../../app/components/Common/Chip';
import { Row } from '../../app/components/Common/Row';
import { sizes } from '../../app/constants/theme';
import type { TestLogin } from '../TestLogin';

type TestLoginRowProps = { login: TestLogin; onPress: () => void };

export function TestLoginRow({ login, onPress }: TestLoginRowProps) {
  return (
    <Row
      title={login.displayName}
      subtitle={login.email}
      numberOfLines={1}
      leading={<Avatar id={login.uid} name={login.displayName} size={sizes.avatar.bar} />}
      titleAccessory={
        <>
          {login.role === 'admin' && <Chip size="compact" tone="points" label="admin" />}
          {login.status !== 'approved' && (
            <Chip size="compact" tone="warning" label={login.status} />
          )}
        </>
      }
      onPress={onPress}
    />
  );
}
