import { accountTypeSchema, type User } from '@siteroll/core/contracts/auth';
import House from 'lucide-react-native/icons/house';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RadioRow, RowGroup } from '../ui';

const icons = { owner: House, member: Users };

interface AccountTypeFieldProps {
  value: User['accountType'] | undefined;
  onChange(accountType: User['accountType']): void;
}

export function AccountTypeField({ value, onChange }: AccountTypeFieldProps) {
  const { t } = useTranslation('auth');
  return (
    <View role="radiogroup" aria-label={t('signUp.accountType')}>
      <RowGroup>
        {accountTypeSchema.options.map(accountType => (
          <RadioRow
            key={accountType}
            icon={icons[accountType]}
            tone={value === accountType ? 'brand' : 'neutral'}
            title={t(`signUp.accountTypes.${accountType}.title`)}
            subtitle={t(`signUp.accountTypes.${accountType}.description`)}
            isSelected={value === accountType}
            onPress={() => onChange(accountType)}
          />
        ))}
      </RowGroup>
    </View>
  );
}
