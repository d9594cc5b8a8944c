import KeyRound from 'lucide-react-native/icons/key-round';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/app/useAccount';
import { Avatar, Row, RowGroup, Section } from '../ui';
import { AccountTypeSheet } from './AccountTypeSheet';
import { NameSheet } from './NameSheet';
import { PasswordCodeSheet } from './PasswordCodeSheet';
import { PasswordSheet } from './PasswordSheet';

type SheetName = 'name' | 'accountType' | 'password' | 'passwordCode';

export function AccountSection() {
  const { t } = useTranslation(['settings', 'auth']);
  const { user } = useAccount();
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <Section title={t('sections.account')}>
      <RowGroup>
        <Row
          leading={<Avatar name={user.displayName} size="lg" />}
          title={user.displayName}
          subtitle={user.email}
          aria-label={t('name.edit', {
            name: user.displayName,
            email: user.email,
          })}
          onPress={() => setOpenSheet('name')}
        />
        <Row
          icon={KeyRound}
          title={t('password.title')}
          subtitle={t('password.subtitle')}
          onPress={() => setOpenSheet('password')}
        />
        <Row
          icon={UserRound}
          title={t('accountType.title')}
          subtitle={t(`auth:signUp.accountTypes.${user.accountType}.title`)}
          onPress={() => setOpenSheet('accountType')}
        />
      </RowGroup>
      {openSheet === 'name' && <NameSheet onClose={closeSheet} />}
      {openSheet === 'accountType' && <AccountTypeSheet onClose={closeSheet} />}
      {openSheet === 'password' && (
        <PasswordSheet
          onClose={closeSheet}
          onCodeSent={() => setOpenSheet('passwordCode')}
        />
      )}
      {openSheet === 'passwordCode' && (
        <PasswordCodeSheet onClose={closeSheet} />
      )}
    </Section>
  );
}
