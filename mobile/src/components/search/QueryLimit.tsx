import { QUERY_MAX_LENGTH, QUERY_MIN_LENGTH } from '@vrelo/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { InlineError } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';

interface QueryLimitProps {
  length: number;
}

/** Says why a query of this length is not searched for. */
export function QueryLimit({ length }: QueryLimitProps) {
  const { t } = useTranslation('search');
  if (length === 0) return null;
  return (
    <View className="px-5 py-1">
      {length > QUERY_MAX_LENGTH ? (
        <InlineError message={t('tooLong', { length: QUERY_MAX_LENGTH })} />
      ) : (
        <Text variant="detail" tone="muted">
          {t('tooShort', { length: QUERY_MIN_LENGTH })}
        </Text>
      )}
    </View>
  );
}
