import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { Screen, ScreenScrollView } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useLocalization } from '@/context/locale';

const CLAUSE_IDS = ['payment', 'trial', 'renewal', 'ending', 'estimates'] as const;

export function TermsScreen(): ReactNode {
  const { t } = useLocalization();
  return (
    <Screen title={t('upgrade.terms.title')}>
      <ScreenScrollView>
        {CLAUSE_IDS.map((id) => (
          <Card key={id} title={t(`upgrade.terms.${id}.title`)}>
            <Text>{t(`upgrade.terms.${id}.text`)}</Text>
          </Card>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}
